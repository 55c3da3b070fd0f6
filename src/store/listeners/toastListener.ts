import { SECOND_MS } from "../../time/time";
import type { Runtime } from "../runtime";
import { toastExpired } from "../slices/toastSlice";
import { observeChanges } from "./observers";

const VISIBLE_MS = 6 * SECOND_MS;

export function startToastListener(runtime: Runtime): void {
  const { store, services, i18n } = runtime;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  observeChanges(
    runtime,
    (state) => state.toast,
    (toastId) => {
      clearTimeout(expiryTimer);
      if (toastId === null) return;

      expiryTimer = setTimeout(() => store.dispatch(toastExpired()), VISIBLE_MS);
      services.accessibility.announceText(i18n.t(`common.toasts.${toastId}.title`));
    },
  );
}
