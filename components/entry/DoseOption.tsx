import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  type Amount,
  formatAmount,
  formatDoseOrder,
  getOneTapAmounts,
} from "../../src/drugs/doseAmounts";
import {
  getDrugName,
  getNextDoseOrder,
  getRegimen,
  hasReachedMaxDoses,
  type RegimenId,
} from "../../src/drugs/regimens";
import { describeRoute } from "../../src/format/describeDose";
import { joinTextParts } from "../../src/format/joinTextParts";
import type { DoseData } from "../../src/record/eventData";
import { createDoseData, createInfusionData } from "../../src/record/eventFactories";
import { findConflict } from "../../src/session/conflicts";
import { findInfusion, getRegimenDoses } from "../../src/session/patient/patientState";
import { useAppSelector } from "../../src/store/hooks";
import { selectIsTraining } from "../../src/store/selectors/megacodeSelectors";
import {
  selectOriginMs,
  selectPatient,
  selectReminder,
} from "../../src/store/selectors/sessionSelectors";
import { formatOffset } from "../../src/time/formatTime";
import { useAppearance } from "../../src/ui/appearance";
import { ConflictNotice } from "../drugs/ConflictNotice";
import { DoseHistory } from "../drugs/DoseHistory";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Column, Row } from "../ui/Stack";
import { OptionRow } from "./OptionRow";

interface Props {
  regimenId: RegimenId;
  onLog: (dose: DoseData) => unknown;
}

/** A row of the drug picker, with the regimen's next dose already chosen. */
export function DoseOption({ regimenId, onLog }: Props): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();
  const patient = useAppSelector(selectPatient);
  const originMs = useAppSelector(selectOriginMs);
  const isTraining = useAppSelector(selectIsTraining);
  const isDue = useAppSelector((state) => selectReminder(state, regimenId)?.state === "due");
  const { drugId, route, maintenance } = getRegimen(regimenId);
  const name = getDrugName(regimenId);
  const doseCount = getRegimenDoses(patient, regimenId).length;
  const order = getNextDoseOrder(regimenId, doseCount);
  const amounts = getOneTapAmounts(order);
  const indication = t(`regimens.${regimenId}.indication`);
  const isDiscouraged =
    findConflict(patient, regimenId) !== null || hasReachedMaxDoses(regimenId, doseCount);
  const otherRegimenDose = patient.doses.findLast(
    ({ payload }) => payload.drugId === drugId && payload.regimenId !== regimenId,
  );
  const canStartInfusion = maintenance && doseCount > 0 && !findInfusion(patient, drugId);
  const createDose = (amount: Amount | null): DoseData =>
    createDoseData(regimenId, amount, patient.accessRoute);
  const encouragedVariant = isDue ? "solid" : "tinted";

  function renderButton(label: string, dose: DoseData): ReactElement {
    return (
      <Button
        key={label}
        label={label}
        aria-label={`${label} ${name}, ${indication}`}
        tone={isDiscouraged ? "neutral" : "drug"}
        variant={isDiscouraged ? "outlined" : encouragedVariant}
        size="medium"
        style={styles.button}
        onPress={() => onLog(dose)}
      />
    );
  }

  const buttons = (
    <Column gap="xs">
      <Row gap="xs" wraps={isLargeText}>
        {amounts.map((amount) => renderButton(formatAmount(amount), createDose(amount)))}
        {amounts.length === 0 &&
          renderButton(
            t(route === "infusion" ? "sheets.drug.start" : "sheets.drug.amount"),
            createDose(null),
          )}
        {isTraining && amounts.length > 0 && (
          <Button
            label={t("megacode.otherDose")}
            aria-label={`${t("megacode.otherDose")}, ${name}, ${indication}`}
            tone="drug"
            variant="outlined"
            size="medium"
            style={styles.button}
            onPress={() => onLog(createDose(null))}
          />
        )}
      </Row>
      {canStartInfusion &&
        renderButton(
          t("sheets.drug.infuse"),
          createInfusionData(createDose(null).payload, "start"),
        )}
    </Column>
  );

  return (
    <OptionRow buttons={buttons}>
      <AppText variant="label">
        {amounts.length === 0 ? `${name} ${formatDoseOrder(order)}` : name}
      </AppText>
      <AppText variant="footnote" tone="neutral">
        {joinTextParts([indication, describeRoute(regimenId, t)])}
      </AppText>
      <ConflictNotice regimenId={regimenId} />
      <DoseHistory regimenId={regimenId} />
      {otherRegimenDose && (
        <AppText variant="footnote" tone="warning">
          {t("sheets.drug.givenForOtherIndication", {
            doseText: otherRegimenDose.payload.doseText ?? name,
            offset: formatOffset(otherRegimenDose.tMs - originMs),
          })}
        </AppText>
      )}
    </OptionRow>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: 64, paddingHorizontal: 6 } });
