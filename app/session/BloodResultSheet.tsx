import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { NumberEntrySheet } from "../../components/entry/NumberEntrySheet";
import { useSheetEntry } from "../../components/entry/useSheetEntry";
import { SegmentedChoice } from "../../components/ui/SegmentedChoice";
import { GLUCOSE_MG_DL_RANGE } from "../../src/input/limits";
import type { RootState } from "../../src/store/createStore";
import { useAppSelector } from "../../src/store/hooks";
import { selectTimeline } from "../../src/store/selectors/sessionSelectors";
import type { RouteProps } from "../navigation/routes";

const GLUCOSE_UNITS = ["mmol/L", "mg/dL"] as const;

export function BloodResultSheet({ route }: RouteProps<"BloodResult">): ReactElement {
  const { t } = useTranslation();
  const { saveTypedEntry, editedEvent } = useSheetEntry(route.params);
  const usualUnit = useAppSelector(selectUsualGlucoseUnit);
  const { glucoseUnit: initialUnit, ...initialValues } =
    editedEvent?.type === "blood_result"
      ? editedEvent.payload
      : {
          ph: null,
          potassiumMmolL: null,
          glucose: null,
          lactateMmolL: null,
          glucoseUnit: usualUnit,
        };
  const [glucoseUnit, setGlucoseUnit] = useState(initialUnit);

  return (
    <NumberEntrySheet
      title={t("sheets.blood.title")}
      describeValues={() => t("sheets.keypad.optionalFields")}
      initialValues={initialValues}
      ranges={glucoseUnit === "mg/dL" ? { glucose: GLUCOSE_MG_DL_RANGE } : undefined}
      submitLabel={t(editedEvent ? "common.save" : "sheets.blood.submit")}
      onSubmit={(values) =>
        saveTypedEntry({ type: "blood_result", payload: { ...values, glucoseUnit } })
      }
    >
      <SegmentedChoice
        testID="glucose-unit"
        options={GLUCOSE_UNITS.map((value) => ({
          value,
          label: `${t("measurements.glucose")} ${value}`,
        }))}
        value={glucoseUnit}
        onChange={setGlucoseUnit}
      />
    </NumberEntrySheet>
  );
}

/** The unit of this session's last result, or else the usual one where the language is spoken. */
function selectUsualGlucoseUnit(state: RootState): (typeof GLUCOSE_UNITS)[number] {
  const lastResult = selectTimeline(state).findLast((event) => event.type === "blood_result");
  return (
    lastResult?.payload.glucoseUnit ?? (state.settings.language === "zh-Hant" ? "mg/dL" : "mmol/L")
  );
}
