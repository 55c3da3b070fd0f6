import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { formatAmount, sumAmounts } from "../../src/drugs/doseAmounts";
import { getDrugName, getNextDoseText } from "../../src/drugs/regimens";
import { NO_VALUE } from "../../src/format/formatDuration";
import { findConflict } from "../../src/session/conflicts";
import { getRegimenDoses } from "../../src/session/patient/patientState";
import { useAppSelector } from "../../src/store/hooks";
import {
  selectDoseCountdown,
  selectPatient,
  selectReminder,
} from "../../src/store/selectors/sessionSelectors";
import { formatDuration } from "../../src/time/formatTime";
import { useLogNextDose } from "../entry/useLogNextDose";
import { EventTile } from "./EventTile";
import { TileFigure } from "./TileFigure";

const REGIMEN_ID = "epinephrineArrest";

/** Logs arrest epinephrine in one tap, and counts down to the next dose. */
export function EpinephrineTile(): ReactElement {
  const logNextDose = useLogNextDose();
  return (
    <EventTile
      icon="needle"
      tone="drug"
      label={getDrugName(REGIMEN_ID)}
      onPress={() => logNextDose(REGIMEN_ID)}
    >
      <DoseFigure />
    </EventTile>
  );
}

function DoseFigure(): ReactElement {
  const { t } = useTranslation();
  const patient = useAppSelector(selectPatient);
  const reminderState = useAppSelector((state) => selectReminder(state, REGIMEN_ID)?.state);
  const { remainingMs, progress } = useAppSelector(
    (state) => selectDoseCountdown(state, REGIMEN_ID),
    shallowEqual,
  );
  const doses = getRegimenDoses(patient, REGIMEN_ID);
  const doseNumber = doses.length + 1;

  if (patient.phase === "stopped" && doses.length > 0) {
    const total = sumAmounts(doses.map((dose) => dose.payload.amount));
    const caption = total
      ? t("session.amountInAll", { amount: formatAmount(total) })
      : t("drugs.given", { doseCount: doses.length });
    return <TileFigure value={`×${doses.length}`} tone="drug" caption={caption} />;
  }
  if (findConflict(patient, REGIMEN_ID)) {
    return (
      <TileFigure
        value={t("session.hold")}
        tone="neutral"
        caption={t("drugs.given", { doseCount: doses.length })}
      />
    );
  }
  if (reminderState === "due") {
    return (
      <TileFigure
        value={t("session.due")}
        tone="drug"
        caption={t("session.doseNumber", { doseNumber })}
        progress={1}
      />
    );
  }
  if (reminderState === "waiting") {
    return (
      <TileFigure
        value={formatDuration(remainingMs)}
        tone="drug"
        caption={t("session.untilDose", { doseNumber })}
        progress={progress}
      />
    );
  }
  return (
    <TileFigure
      value={NO_VALUE}
      tone="drug"
      caption={t("session.logAmount", { amount: getNextDoseText(REGIMEN_ID, 0) })}
    />
  );
}
