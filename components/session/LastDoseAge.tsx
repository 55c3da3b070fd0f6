import { useTranslation } from "react-i18next";
import { attachUnits } from "../../src/format/attachUnits";
import type { EventTime } from "../../src/record/sessionEvent";
import { formatDuration } from "../../src/time/formatTime";
import { useAgeMs } from "./useAgeMs";

interface Props {
  dose: EventTime;
  /** Named if it was not the usual dose. */
  amount?: string | null;
}

/** Inline text that counts by itself, so the buttons beside it do not render on each second. */
export function LastDoseAge({ dose, amount }: Props): string {
  const { t } = useTranslation();
  const ageMs = useAgeMs(dose.tMs);
  const age =
    dose.timing === "untimed"
      ? t("summary.timeUnknown")
      : t("session.timerAge", { duration: formatDuration(ageMs) });
  return attachUnits(
    amount ? t("prompts.lastDoseWithAmount", { amount, age }) : t("prompts.lastDose", { age }),
  );
}
