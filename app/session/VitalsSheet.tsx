import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NumberEntrySheet } from "../../components/entry/NumberEntrySheet";
import { useSheetEntry } from "../../components/entry/useSheetEntry";
import { calculateMapMmHg } from "../../src/clinical/vitalSigns";
import type { InputError } from "../../src/input/parseInput";
import type { PayloadOf } from "../../src/record/eventData";
import type { RouteProps } from "../navigation/routes";

const NO_VITALS: PayloadOf<"vitals"> = {
  systolicMmHg: null,
  diastolicMmHg: null,
  heartRateBpm: null,
  spo2Percent: null,
};

export function VitalsSheet({ route }: RouteProps<"Vitals">): ReactElement {
  const { t } = useTranslation();
  const { saveTypedEntry, editedEvent } = useSheetEntry(route.params);

  function describeVitals({ systolicMmHg, diastolicMmHg }: PayloadOf<"vitals">): string {
    const mapMmHg = calculateMapMmHg(systolicMmHg, diastolicMmHg);
    return mapMmHg === null ? t("sheets.keypad.optionalFields") : `MAP ${mapMmHg} mmHg`;
  }

  return (
    <NumberEntrySheet
      title={t("measurements.vitals")}
      describeValues={describeVitals}
      initialValues={editedEvent?.type === "vitals" ? editedEvent.payload : NO_VITALS}
      validateValues={validatePressures}
      submitLabel={t(editedEvent ? "common.save" : "sheets.vitals.submit")}
      onSubmit={(payload) => saveTypedEntry({ type: "vitals", payload })}
    />
  );
}

function validatePressures({
  systolicMmHg,
  diastolicMmHg,
}: PayloadOf<"vitals">): InputError | null {
  return (diastolicMmHg ?? 0) >= (systolicMmHg ?? Infinity) ? { code: "pressureOrder" } : null;
}
