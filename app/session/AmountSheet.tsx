import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { NumberEntrySheet } from "../../components/entry/NumberEntrySheet";
import { useSheetEntry } from "../../components/entry/useSheetEntry";
import { Button } from "../../components/ui/Button";
import { ChoiceChips } from "../../components/ui/ChoiceChips";
import { Grid } from "../../components/ui/Grid";
import { SegmentedChoice } from "../../components/ui/SegmentedChoice";
import { formatAmount } from "../../src/drugs/doseAmounts";
import { getUsualAmounts } from "../../src/drugs/regimens";
import { getUnitChoices } from "../../src/drugs/unitChoices";
import { getGivenDrugName } from "../../src/format/describeDose";
import { joinTextParts } from "../../src/format/joinTextParts";
import { NUMBER_RANGES } from "../../src/input/limits";
import { createInfusionData, setDoseAmount } from "../../src/record/eventFactories";
import type { RouteProps } from "../navigation/routes";

/** Asks for the amount of a bolus or the rate of an infusion, whether new or already logged. */
export function AmountSheet({ route }: RouteProps<"Amount">): ReactElement {
  const { t } = useTranslation();
  const { saveTypedEntry, submitChoice, editedEvent } = useSheetEntry(route.params);
  const initialDose = route.params.dose;
  const [dose, setDose] = useState(initialDose);
  const [chosenUnit, setChosenUnit] = useState(dose.payload.amount?.unit);
  const isInfusion = dose.type === "infusion";
  const units = getUnitChoices(dose.payload.regimenId, isInfusion);
  const unit = units.find((candidate) => candidate === chosenUnit) ?? units[0];
  const isRateChange = initialDose.type === "infusion" && initialDose.payload.action !== "start";
  const { regimenId } = dose.payload;
  const usualAmounts = editedEvent && regimenId && !isInfusion ? getUsualAmounts(regimenId) : [];
  const kindOptions = [
    { value: false, label: t("sheets.amount.bolus") },
    { value: true, label: t("sheets.amount.infusion") },
  ];

  function changeKind(becomesInfusion: boolean): void {
    const { payload } = initialDose;
    setDose(becomesInfusion ? createInfusionData(payload, "start") : { type: "drug", payload });
  }

  return (
    <NumberEntrySheet
      title={getGivenDrugName(dose.payload) || t("common.other")}
      describeValues={() =>
        joinTextParts([
          editedEvent && t("sheets.amount.logged"),
          t(isInfusion ? "sheets.amount.rateQuestion" : "sheets.amount.amountQuestion"),
        ])
      }
      initialValues={{ amount: initialDose.payload.amount?.value ?? null }}
      ranges={{ amount: { ...NUMBER_RANGES.amount, unit } }}
      allowsEmpty={!editedEvent}
      submitLabel={t(editedEvent ? "common.save" : "prompts.logDose")}
      tone="drug"
      onSubmit={({ amount }) =>
        saveTypedEntry(setDoseAmount(dose, amount === null ? null : { value: amount, unit }))
      }
    >
      {!editedEvent && !isRateChange && (
        <SegmentedChoice
          testID="dose-kind"
          options={kindOptions}
          value={isInfusion}
          onChange={changeKind}
        />
      )}
      {usualAmounts.length > 1 && (
        <Grid columnCount={usualAmounts.length}>
          {usualAmounts.map((amount) => (
            <Button
              key={amount.value}
              label={formatAmount(amount)}
              tone="drug"
              variant="tinted"
              size="medium"
              onPress={() => submitChoice(setDoseAmount(dose, amount))}
            />
          ))}
        </Grid>
      )}
      {units.length > 1 && (
        <ChoiceChips
          options={units.map((value) => ({ value, label: value }))}
          value={unit}
          tone="drug"
          onChange={setChosenUnit}
        />
      )}
    </NumberEntrySheet>
  );
}
