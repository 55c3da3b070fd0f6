import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeEvent } from "../../src/format/describeEvent";
import { getOffsetMs } from "../../src/session/eventRows";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectOriginMs, selectUndoableEvents } from "../../src/store/selectors/sessionSelectors";
import { undoLastTap } from "../../src/store/thunks/undoThunks";
import { formatRowOffset } from "../../src/time/formatTime";
import { useAppearance } from "../../src/ui/appearance";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

/** Shows the entry that Undo would void, and opens the timeline. */
export function LastEventBar(): ReactElement {
  const { t } = useTranslation();
  const { theme, isLargeText } = useAppearance();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const event = useAppSelector(selectUndoableEvents).at(-1);
  const originMs = useAppSelector(selectOriginMs);
  const offset = event ? formatRowOffset(getOffsetMs(event, originMs)) : "";
  const description = event ? describeEvent(event, t) : t("session.nothingLogged");

  return (
    <Row wraps={isLargeText}>
      <Touchable
        aria-label={`${offset} ${description}, ${t("sheets.timeline.title")}`.trim()}
        style={[styles.entry, isLargeText ? styles.fullWidth : styles.flexible]}
        onPress={() => navigation.navigate("Progress", { viewId: "timeline" })}
      >
        <Icon name="chevron-up" color={theme.secondaryText} size={18} />
        {event && (
          <AppText variant="footnote" tone="neutral" isTabular style={styles.offset}>
            {offset}
          </AppText>
        )}
        <AppText
          variant="detail"
          weight={event ? "bold" : "medium"}
          tone={event ? undefined : "neutral"}
          numberOfLines={isLargeText ? undefined : 2}
        >
          {description}
        </AppText>
      </Touchable>
      <Button
        label={t("session.undo")}
        icon="arrow-undo-outline"
        tone="neutral"
        variant="outlined"
        size="small"
        disabled={!event}
        onPress={() => dispatch(undoLastTap())}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACING.sm,
    minHeight: TARGET_SIZES.standard,
    paddingLeft: SPACING.sm,
  },
  flexible: { flex: 1 },
  fullWidth: { width: "100%" },
  offset: { flexShrink: 0 },
});
