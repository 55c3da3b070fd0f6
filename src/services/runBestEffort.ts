import type { Services } from "./services";

/** Runs a side effect whose failure must not reach the caller. The error is logged. */
export function runBestEffort(services: Services, effect: () => unknown): void {
  const runEffect = async (): Promise<unknown> => effect();
  runEffect().catch(services.logFailure);
}
