import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppSelector } from "../../src/store/hooks";
import { selectPhase } from "../../src/store/selectors/sessionSelectors";
import { createStylesHook, useTheme } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { AirwayModeChoice } from "./AirwayModeChoice";
import { BreathCountdown } from "./BreathCountdown";
import { RateTile } from "./RateTile";
import { VitalsTile } from "./VitalsTile";

/** The compression rate and the airway. With a pulse, the vital signs take their place. */
export function MeasurementRow(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const surfaces = useSurfaceStyles();
  const phase = useAppSelector(selectPhase);

  if (phase === "pulse") return <VitalsTile />;
  if (phase === "stopped") {
    return (
      <Row style={surfaces.tile}>
        <Icon name="volume-mute-outline" color={theme.secondaryText} size={22} />
        <AppText variant="footnote" tone="neutral">
          {t("session.noCues")}
        </AppText>
      </Row>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.rate}>
        <RateTile />
      </View>
      <Row gap="xs" style={[surfaces.tile, styles.airway]}>
        <Column grows>
          <AirwayModeChoice />
        </Column>
        <BreathCountdown />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText, fontScale }) => ({
  row: { flexDirection: isLargeText ? "column" : "row", flexGrow: 1, gap: SPACING.sm },
  rate: isLargeText ? {} : { width: 120 * fontScale },
  airway: { flexShrink: 1, paddingLeft: 3, paddingRight: SPACING.xs, paddingVertical: 3 },
}));
