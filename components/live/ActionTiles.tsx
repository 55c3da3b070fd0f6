import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectAirwayMode, selectAreHintsHidden } from "../../src/store/selectors/sessionSelectors";
import { setAirwayMode } from "../../src/store/thunks/eventThunks";
import { useTheme } from "../../src/ui/appearance";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import { Grid } from "../ui/Grid";
import { Icon, type IconName } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

/** The row of smaller event buttons. */
export function ActionTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const areHintsHidden = useAppSelector(selectAreHintsHidden);
  const isAirwayPlaced = useAppSelector(selectAirwayMode) === "advanced";
  return (
    <Grid columnCount={4} largeTextColumnCount={2} style={styles.grid}>
      <ActionTile
        icon="medkit-outline"
        label={t("session.drug")}
        onPress={() => navigation.navigate(areHintsHidden ? "DoseChoice" : "DrugPicker", {})}
      />
      <ActionTile
        icon={isAirwayPlaced ? "checkmark-circle" : "lungs"}
        label={t("session.airway")}
        onPress={() =>
          isAirwayPlaced ? navigation.navigate("Airway", {}) : dispatch(setAirwayMode("advanced"))
        }
      />
      <ActionTile
        icon="list-outline"
        label={t("session.causes")}
        onPress={() => navigation.navigate("Causes", { listId: "causes" })}
      />
      <ActionTile
        icon="create-outline"
        label={t("session.note")}
        onPress={() => navigation.navigate("Note", {})}
      />
    </Grid>
  );
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
}

function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const theme = useTheme();
  const surfaces = useSurfaceStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[surfaces.tile, styles.tile]}>
      <Icon name={icon} color={theme.tones.primary.text} size={22} />
      <AppText variant="detail" weight="bold">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  tile: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: TARGET_SIZES.gloved,
    paddingHorizontal: 0,
    paddingVertical: SPACING.xs,
  },
});
