import type { TFunction } from "i18next";
import { NO_VALUE } from "../../src/format/formatDuration";
import { CCF_TARGET_PERCENT } from "../../src/session/compressionFraction";
import type { Tone } from "../../src/ui/themes";

interface CcfPresentation {
  value: string;
  unit: string;
  tone: Tone;
  caption: string;
}

export function getCcfPresentation(ccfPercent: number | null, t: TFunction): CcfPresentation {
  const isBelowTarget = ccfPercent !== null && ccfPercent < CCF_TARGET_PERCENT;
  const caption = t(isBelowTarget ? "session.ccfBelowTarget" : "session.ccfTarget", {
    percent: CCF_TARGET_PERCENT,
  });
  if (ccfPercent === null) return { value: NO_VALUE, unit: "", tone: "neutral", caption };
  return {
    value: String(ccfPercent),
    unit: "%",
    tone: isBelowTarget ? "danger" : "success",
    caption,
  };
}
