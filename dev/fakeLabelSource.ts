import type { LabelSource } from "../src/services/services";

const RESPONSE_DELAY_MS = 1200;

/** Answers with canned text after a delay, or rejects at once while `isOnline` returns false. */
export function createFakeLabelSource(isOnline: () => boolean): LabelSource {
  return {
    async getLabelSummary(labelSearchName) {
      if (!isOnline())
        throw new Error(`Label source is offline for labelSearchName "${labelSearchName}"`);
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
      return `Sample text for ${labelSearchName}, shown in development only. It is not a real label.`;
    },
  };
}
