import { useTranslation } from "react-i18next";
import { getNextDoseText, hasReachedMaxDoses, type RegimenId } from "../../src/drugs/regimens";
import { describeEvent } from "../../src/format/describeEvent";
import { createDoseData, type TreatmentData } from "../../src/record/sessionEvent";
import { impliesArrest } from "../../src/session/sessionPhase";
import { useAppStore } from "../../src/store/hooks";
import { selectDoseCount, selectPhase } from "../../src/store/selectors/sessionSelectors";
import { logEvent } from "../../src/store/thunks/eventThunks";
import { useConfirmation } from "../ui/ConfirmationProvider";

/** Returns a function that logs a dose or a shock, and first asks if it contradicts the record. */
export function useLogTreatment(): (data: TreatmentData) => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();

  return async (data) => {
    const regimenId = data.type === "drug" ? data.payload.regimenId : null;
    if (regimenId && hasReachedMaxDoses(regimenId, selectDoseCount(store.getState(), regimenId))) {
      const answer = await requestConfirmation({
        icon: "needle",
        tone: "drug",
        title: t("drugs.maxDosesReached"),
        message: t("session.confirmations.extraDose.message", {
          treatment: describeEvent(data, t),
        }),
        confirmLabel: t("session.confirmations.extraDose.confirm"),
      });
      if (answer === "cancel") return;
    }

    if (selectPhase(store.getState()) !== "pulse" || !impliesArrest(data)) {
      store.dispatch(logEvent(data));
      return;
    }
    const answer = await requestConfirmation({
      icon: "heart-dislike",
      tone: "danger",
      title: t("session.confirmations.pulseLost.title"),
      message: t("session.confirmations.pulseLost.message", { treatment: describeEvent(data, t) }),
      confirmLabel: t("session.confirmations.pulseLost.confirm"),
      alternativeLabel: t("session.confirmations.pulseLost.alternative"),
    });
    if (answer !== "cancel")
      store.dispatch(logEvent(answer === "confirm" ? data : markPulsePresent(data)));
  };
}

/** Returns a function that logs the next standard dose of a regimen. */
export function useLogNextDose(): (regimenId: RegimenId) => Promise<void> {
  const store = useAppStore();
  const logTreatment = useLogTreatment();
  return (regimenId) => {
    const doseText = getNextDoseText(regimenId, selectDoseCount(store.getState(), regimenId));
    return logTreatment(createDoseData(regimenId, doseText));
  };
}

function markPulsePresent<Data extends TreatmentData>(data: Data): Data {
  return { ...data, payload: { ...data.payload, hasPulse: true } };
}
