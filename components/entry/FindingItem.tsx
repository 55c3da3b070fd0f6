import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type FindingId, isCircumstanceId } from "../../src/clinical/findings";
import { describeFinding } from "../../src/format/describeEvent";
import { createFindingData } from "../../src/record/eventFactories";
import { hasFinding } from "../../src/session/patient/patientState";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import { logEvent } from "../../src/store/thunks/eventThunks";
import { CheckItem } from "../ui/CheckItem";
import { useConfirmation } from "../ui/ConfirmationProvider";

/** Records or withdraws a finding. A circumstance holds drugs back, so it is confirmed first. */
export function FindingItem({ findingId }: { findingId: FindingId }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const isOnRecord = hasFinding(useAppSelector(selectPatient), findingId);
  const circumstance = isCircumstanceId(findingId)
    ? t(`circumstances.${findingId}`, { returnObjects: true })
    : undefined;

  async function toggleFinding(): Promise<void> {
    if (circumstance && !isOnRecord) {
      const answer = await requestConfirmation({
        icon: "alert-circle-outline",
        tone: "warning",
        title: t("confirmations.circumstance.title", { circumstance: circumstance.name }),
        message: circumstance.treatment.join("\n"),
        confirmLabel: t("confirmations.circumstance.confirm"),
      });
      if (answer === "cancel") return;
    }
    dispatch(logEvent(createFindingData(findingId, !isOnRecord)));
  }

  return (
    <CheckItem
      title={describeFinding(findingId, t)}
      subtitle={circumstance?.clue}
      isChecked={isOnRecord}
      onPress={toggleFinding}
    />
  );
}
