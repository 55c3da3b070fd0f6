import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ArrowRoute } from "../../src/protocols/arrowRoutes";
import { createStylesHook } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { FontScaleLimit } from "../ui/FontScaleLimit";

const LINE_WIDTH = 1.5;
const HEAD_SIZE = 6;
const ELBOW_Y = 6;
const BAND_HEIGHTS = { plain: 18, labeled: 26 };

interface Props {
  routes: ArrowRoute[];
  rowIndex: number;
}

/** The arrows above a row. Each box reads out its own arrows, so a screen reader skips the band. */
export function ArrowBand({ routes, rowIndex }: Props): ReactElement {
  const styles = useStyles();
  const crossingRoutes = routes.filter(
    (route) => route.sourceRowIndex < rowIndex && rowIndex <= route.targetRowIndex,
  );
  const startingRoutes = routes.filter((route) => route.sourceRowIndex === rowIndex - 1);
  const elbowY = startingRoutes.some(({ startX, endX }) => startX !== endX) ? ELBOW_Y : 0;
  const hasLabel = startingRoutes.some(({ labelId }) => labelId);

  return (
    <View aria-hidden style={{ height: elbowY + BAND_HEIGHTS[hasLabel ? "labeled" : "plain"] }}>
      {crossingRoutes.map(({ startX, endX, targetRowIndex }) => (
        <Fragment key={endX}>
          <View style={[styles.vertical, { left: `${startX}%`, height: elbowY }]} />
          <View
            style={[
              styles.horizontal,
              { left: `${Math.min(startX, endX)}%`, width: `${Math.abs(startX - endX)}%` },
            ]}
          />
          <View
            style={[
              styles.vertical,
              {
                left: `${endX}%`,
                top: elbowY,
                bottom: targetRowIndex === rowIndex ? HEAD_SIZE : 0,
              },
            ]}
          />
          {targetRowIndex === rowIndex && <View style={[styles.head, { left: `${endX}%` }]} />}
        </Fragment>
      ))}
      {startingRoutes.map((route) => (
        <ArrowLabel key={route.endX} {...route} />
      ))}
    </View>
  );
}

/** The arrows that run past a row on their way to a later one. */
export function PassingArrows({ routes, rowIndex }: Props): ReactElement[] {
  const styles = useStyles();
  return routes
    .filter((route) => route.sourceRowIndex < rowIndex && rowIndex < route.targetRowIndex)
    .map(({ endX }) => (
      <View key={endX} style={[styles.vertical, { left: `${endX}%`, bottom: 0 }]} />
    ));
}

function ArrowLabel({ labelId, endX }: ArrowRoute): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!labelId) return null;

  return (
    <FontScaleLimit maxScale={1}>
      <AppText
        variant="caption"
        weight="bold"
        tone="neutral"
        style={[styles.label, { left: `${endX}%` }]}
      >
        {t(`algorithms.arrows.${labelId}`)}
      </AppText>
    </FontScaleLimit>
  );
}

const useStyles = createStylesHook(({ theme }) => {
  const color = theme.secondaryText;
  return {
    vertical: {
      backgroundColor: color,
      marginLeft: -LINE_WIDTH / 2,
      position: "absolute",
      top: 0,
      width: LINE_WIDTH,
    },
    horizontal: { backgroundColor: color, height: LINE_WIDTH, position: "absolute", top: ELBOW_Y },
    head: {
      borderColor: "transparent",
      borderLeftWidth: HEAD_SIZE - 1,
      borderRightWidth: HEAD_SIZE - 1,
      borderTopColor: color,
      borderTopWidth: HEAD_SIZE,
      bottom: 0,
      marginLeft: 1 - HEAD_SIZE,
      position: "absolute",
    },
    label: { bottom: 5, marginLeft: SPACING.sm, position: "absolute" },
  };
});
