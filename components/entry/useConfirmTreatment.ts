import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { getGivenDrugName } from "../../src/format/describeDose";
import { describeEvent } from "../../src/format/describeEvent";
import { lacksAmount, type TreatmentData } from "../../src/record/eventData";
import { markPulseLost } from "../../src/record/eventFactories";
import type { TreatmentWarning } from "../../src/session/treatmentWarnings";
import { useConfirmation } from "../ui/ConfirmationProvider";

type ConfirmTreatment = (
  data: TreatmentData,
  warnings: TreatmentWarning[],
) => Promise<TreatmentData | null>;

/** Returns a function that puts all `warnings` in one question, and resolves with what to log. */
export function useConfirmTreatment(): ConfirmTreatment {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return async (data, warnings) => {
    const treatment = lacksAmount(data) ? getGivenDrugName(data.payload) : describeEvent(data, t);
    const message = warnings.map((warning) => describeWarning(warning, treatment, t)).join("\n");

    if (!warnings.some(({ kind }) => kind === "pulseOnRecord")) {
      const answer = await requestConfirmation({
        icon: "warning-outline",
        tone: "danger",
        isRisky: true,
        title: t("confirmations.treatment.title", { treatment }),
        message,
        confirmLabel: t("confirmations.treatment.confirm"),
      });
      return answer === "cancel" ? null : data;
    }

    const answer = await requestConfirmation({
      icon: "heart-dislike",
      tone: "danger",
      isRisky: true,
      title: t("confirmations.pulseLost.title"),
      message,
      confirmLabel: t("confirmations.pulseLost.confirm"),
      alternativeLabel: t(
        `confirmations.pulseLost.${data.type === "shock" ? "shockWithPulse" : "doseWithPulse"}`,
      ),
    });
    if (answer === "cancel") return null;
    return answer === "confirm" ? markPulseLost(data) : data;
  };
}

function describeWarning(warning: TreatmentWarning, treatment: string, t: TFunction): string {
  return warning.kind === "conflict"
    ? t(`holdReasons.${warning.conflictId}`)
    : t(`confirmations.warnings.${warning.kind}`, { treatment });
}
