import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeAnnotations } from "../../src/format/describeAnnotations";
import { describeEvent } from "../../src/format/describeEvent";
import { getLocalTimestamp, type SessionStart } from "../../src/format/formatSessionTime";
import type { EventRow } from "../../src/session/eventRows";
import { formatRowOffset } from "../../src/time/formatTime";
import { useAppearance } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { IconBadge } from "../ui/IconBadge";
import { Column, Row } from "../ui/Stack";
import { getEventStyle } from "./eventStyles";

interface Props {
  row: EventRow;
  /** Replaces the event's plain description. */
  description?: string;
  /** Adds the clock time. */
  session?: SessionStart;
}

/** One event with its offset, clock time and corrections. */
export function TimelineRow({ row, description, session }: Props): ReactElement {
  const { event, offsetMs } = row;
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();
  const { icon, tone } = getEventStyle(event);
  const annotations = describeAnnotations(row, t);
  const voidedTone = event.isVoided ? "neutral" : undefined;

  const offset = (
    <AppText variant="detail" weight="heavy" tone={voidedTone} isTabular>
      {formatRowOffset(offsetMs)}
    </AppText>
  );
  const clockTime = session && (
    <AppText variant="footnote" tone="neutral" isTabular>
      {offsetMs !== null && getLocalTimestamp(session, event.tMs).time}
    </AppText>
  );
  const text = (
    <Column grows={!isLargeText}>
      <AppText
        variant="label"
        weight="semibold"
        tone={voidedTone}
        style={event.isVoided && styles.voided}
      >
        {description ?? describeEvent(event, t)}
      </AppText>
      {annotations !== "" && (
        <AppText variant="caption" tone={event.isVoided ? "danger" : "neutral"}>
          {annotations}
        </AppText>
      )}
    </Column>
  );

  if (isLargeText) {
    return (
      <Column style={styles.row}>
        <Row justify="space-between">
          {offset}
          {clockTime}
        </Row>
        {text}
      </Column>
    );
  }
  return (
    <Row style={styles.row}>
      {offset}
      <IconBadge icon={icon} tone={voidedTone ?? tone} size={30} />
      {text}
      {clockTime}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingHorizontal: 14, paddingVertical: SPACING.sm },
  voided: { textDecorationLine: "line-through" },
});
