import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  floorToClockMinute,
  formatClockMinute,
  type SessionStart,
} from "../../src/format/formatSessionTime";
import type { TimeRange } from "../../src/record/timeLimits";
import { MINUTE_MS } from "../../src/time/time";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Stack";

interface Props {
  session: SessionStart;
  /** What is being timed, for the buttons' accessible names. */
  subject: string;
  /** `null` is an unknown time. A tap then starts from `initialMs`. */
  tMs: number | null;
  initialMs: number;
  range: TimeRange;
  onChange: (tMs: number) => void;
}

/** Steps a time from before the recording through whole clock minutes, as people report them. */
export function MinuteStepper({
  session,
  subject,
  tMs,
  initialMs,
  range,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  if (tMs === null) {
    return (
      <Button
        label={t("lateStart.timeUnknown")}
        aria-label={`${t("lateStart.timeUnknown")}, ${subject}`}
        tone="neutral"
        variant="outlined"
        size="small"
        style={styles.frame}
        onPress={() => onChange(initialMs)}
      />
    );
  }

  const minuteStartMs = floorToClockMinute(session, tMs);
  const earlierMs = minuteStartMs - MINUTE_MS;
  const laterMs = Math.min(minuteStartMs + MINUTE_MS, range.maxMs);

  return (
    <Row gap="xs" justify="space-between" style={styles.frame}>
      <IconButton
        isUnguarded
        icon="remove"
        label={t("lateStart.earlier", { subject })}
        disabled={earlierMs < range.minMs}
        onPress={() => onChange(earlierMs)}
      />
      <AppText variant="title" isTabular>
        {formatClockMinute(session, tMs)}
      </AppText>
      <IconButton
        isUnguarded
        icon="add"
        label={t("lateStart.later", { subject })}
        disabled={laterMs <= tMs}
        onPress={() => onChange(laterMs)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ frame: { minWidth: 158 } });
