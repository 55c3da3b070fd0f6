import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NumberEntrySheet } from "../../components/entry/NumberEntrySheet";
import { useSheetEntry } from "../../components/entry/useSheetEntry";
import { createShockData } from "../../src/record/eventFactories";
import type { RouteProps } from "../navigation/routes";

export function EnergySheet({ route }: RouteProps<"Energy">): ReactElement {
  const { t } = useTranslation();
  const { saveTypedEntry, editedEvent } = useSheetEntry(route.params);
  const { isSynchronized } = route.params;

  return (
    <NumberEntrySheet
      title={t("sheets.shock.otherEnergy")}
      describeValues={() =>
        t(isSynchronized ? "sheets.shock.synchronized" : "sheets.shock.defibrillation")
      }
      initialValues={{ energyJoules: null }}
      submitLabel={t(editedEvent ? "common.save" : "prompts.logShock")}
      tone="warning"
      onSubmit={({ energyJoules }) => saveTypedEntry(createShockData(energyJoules, isSynchronized))}
    />
  );
}
