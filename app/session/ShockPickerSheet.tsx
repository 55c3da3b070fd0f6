import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ShockKindChoice } from "../../components/entry/ShockKindChoice";
import { useSheetEntry } from "../../components/entry/useSheetEntry";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { Grid } from "../../components/ui/Grid";
import { ENERGY_PRESETS_JOULES } from "../../src/clinical/shockEnergies";
import { formatEnergy } from "../../src/format/describeEvent";
import { createShockData } from "../../src/record/eventFactories";
import { getPatientState } from "../../src/session/timeline";
import { useAppSelector } from "../../src/store/hooks";
import { selectTimeline } from "../../src/store/selectors/sessionSelectors";
import type { RouteProps } from "../navigation/routes";

export function ShockPickerSheet({ navigation, route }: RouteProps<"ShockPicker">): ReactElement {
  const { t } = useTranslation();
  const { submitChoice, editedEvent, openedAtMs } = useSheetEntry(route.params);
  const timeline = useAppSelector(selectTimeline);
  const { phase } = getPatientState(timeline);
  const [isSynchronized, setIsSynchronized] = useState(
    editedEvent?.type === "shock"
      ? editedEvent.payload.isSynchronized
      : (route.params.isSynchronized ?? phase === "pulse"),
  );
  const lastJoules = timeline
    .filter((event) => event.type === "shock")
    .findLast(({ payload }) => payload.isSynchronized === isSynchronized)?.payload.energyJoules;

  return (
    <BottomSheet
      title={t("session.shock")}
      subtitle={t("sheets.shock.subtitle")}
      toolbar={<ShockKindChoice isSynchronized={isSynchronized} onChange={setIsSynchronized} />}
    >
      <Grid columnCount={3} largeTextColumnCount={2}>
        {ENERGY_PRESETS_JOULES.map((energyJoules) => (
          <Button
            key={energyJoules}
            label={formatEnergy(energyJoules)}
            caption={energyJoules === lastJoules ? t("sheets.shock.lastUsed") : undefined}
            tone="warning"
            variant={energyJoules === lastJoules ? "solid" : "tinted"}
            size="large"
            style={styles.choice}
            onPress={() => submitChoice(createShockData(energyJoules, isSynchronized))}
          />
        ))}
      </Grid>
      <Grid columnCount={2}>
        <Button
          label={t("sheets.shock.unknownEnergy")}
          tone="neutral"
          variant="outlined"
          size="medium"
          style={styles.choice}
          onPress={() => submitChoice(createShockData(null, isSynchronized))}
        />
        <Button
          label={t("sheets.shock.otherEnergy")}
          tone="neutral"
          variant="outlined"
          size="medium"
          style={styles.choice}
          onPress={() =>
            navigation.replace("Energy", { ...route.params, openedAtMs, isSynchronized })
          }
        />
      </Grid>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, minHeight: 64 } });
