import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeEvent, describeEventAnnotations } from "../../src/format/describeEvent";
import { getLocalTimestamp, type SessionStart } from "../../src/format/formatSessionTime";
import type { SessionEvent } from "../../src/record/sessionEvent";
import { formatOffset } from "../../src/time/formatTime";
import { useAppearance } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { IconBadge } from "../ui/IconBadge";
import { Column, Row } from "../ui/Stack";
import { getEventStyle } from "./eventStyles";

interface Props {
  event: SessionEvent;
  session: SessionStart;
}

/** One event with its offset, clock time and corrections. */
export function TimelineRow({ event, session }: Props): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();
  const { icon, tone } = getEventStyle(event);
  const annotations = describeEventAnnotations(event, t);
  const voidedTone = event.isVoided ? "neutral" : undefined;

  const offset = (
    <AppText variant="detail" weight="heavy" tone={voidedTone} isTabular>
      {formatOffset(event.tMs)}
    </AppText>
  );
  const clockTime = (
    <AppText variant="footnote" tone="neutral" isTabular>
      {getLocalTimestamp(session, event.tMs).time}
    </AppText>
  );
  const description = (
    <Column grows={!isLargeText}>
      <AppText
        variant="label"
        weight="semibold"
        tone={voidedTone}
        style={event.isVoided && styles.voided}
      >
        {describeEvent(event, t)}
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
        {description}
      </Column>
    );
  }
  return (
    <Row style={styles.row}>
      {offset}
      <IconBadge icon={icon} tone={voidedTone ?? tone} size={30} />
      {description}
      {clockTime}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingHorizontal: 14, paddingVertical: SPACING.sm },
  voided: { textDecorationLine: "line-through" },
});
