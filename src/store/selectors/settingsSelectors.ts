import type { RootState } from "../createStore";

export function selectOnboardingStep({
  settings,
}: RootState): "disclaimer" | "quickStart" | "complete" {
  if (settings.disclaimerAcceptedAt === null) return "disclaimer";
  return settings.quickStartSeen ? "complete" : "quickStart";
}
