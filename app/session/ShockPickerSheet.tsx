import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLogTreatment } from "../../components/session/useLogTreatment";
import { BottomSheet, useCloseSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { EntryField } from "../../components/ui/EntryField";
import { Grid } from "../../components/ui/Grid";
import { SegmentedChoice } from "../../components/ui/SegmentedChoice";
import { formatEnergy } from "../../src/format/describeEvent";
import { ENERGY_FIELD } from "../../src/input/limits";
import { parseWholeNumber } from "../../src/input/parseInput";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { ENERGY_PRESETS_JOULES } from "../../src/session/treatments";
import { useAppSelector } from "../../src/store/hooks";
import { selectPhase } from "../../src/store/selectors/sessionSelectors";
import type { RouteProps } from "../navigation/routes";

export function ShockPickerSheet({ route }: RouteProps<"ShockPicker">): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const logTreatment = useLogTreatment();
  const hasPulse = useAppSelector(selectPhase) === "pulse";
  const [isSynchronized, setIsSynchronized] = useState(route.params.isSynchronized ?? hasPulse);
  const [energyText, setEnergyText] = useState("");
  const kindOptions = [
    { value: false, label: t("sheets.shock.defibrillation") },
    { value: true, label: t("sheets.shock.synchronized") },
  ];

  function logShock(energyJoules: number | null): void {
    closeSheet(() => logTreatment({ type: "shock", payload: { energyJoules, isSynchronized } }));
  }

  return (
    <BottomSheet
      title={t("session.shock")}
      subtitle={t("sheets.shock.subtitle")}
      toolbar={
        <SegmentedChoice
          testID="shock-kind"
          options={kindOptions}
          value={isSynchronized}
          onChange={setIsSynchronized}
        />
      }
    >
      <Grid columnCount={3} largeTextColumnCount={2}>
        {ENERGY_PRESETS_JOULES.map((energyJoules) => (
          <Button
            key={energyJoules}
            label={formatEnergy(energyJoules)}
            tone="warning"
            variant="tinted"
            size="large"
            guardMs={LOG_GUARD_MS}
            onPress={() => logShock(energyJoules)}
          />
        ))}
        <Button
          label={t("sheets.shock.unknownEnergy")}
          tone="neutral"
          variant="outlined"
          guardMs={LOG_GUARD_MS}
          onPress={() => logShock(null)}
        />
      </Grid>
      <EntryField
        label={t("sheets.shock.otherEnergy")}
        submitLabel={t("common.log")}
        inputMode="numeric"
        text={energyText}
        onChangeText={setEnergyText}
        parseText={(text) => parseWholeNumber(text, ENERGY_FIELD)}
        onSubmit={logShock}
      />
    </BottomSheet>
  );
}
