import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeEvent } from "../../src/format/describeEvent";
import { formatApproximateDuration } from "../../src/format/formatDuration";
import { getLocalTimestamp } from "../../src/format/formatSessionTime";
import { joinTextParts } from "../../src/format/joinTextParts";
import { clampTimeMs, type TimeRange } from "../../src/record/timeLimits";
import { useAppSelector } from "../../src/store/hooks";
import { selectTimeline } from "../../src/store/selectors/sessionSelectors";
import { MINUTE_MS, SECOND_MS } from "../../src/time/time";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { NumericReadout } from "../ui/NumericReadout";
import { Column, Row } from "../ui/Stack";

const STEPS_MS = [-MINUTE_MS, -5 * SECOND_MS, 5 * SECOND_MS, MINUTE_MS];

interface Props {
  tMs: number;
  range: TimeRange;
  /** The event being moved, which is not its own neighbor. */
  eventId?: string;
  onChange: (tMs: number) => void;
}

/** A clock time in the open session, the entries on each side of it, and buttons to move it. */
export function TimeStepper({ tMs, range, eventId, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const session = useAppSelector((state) => state.activeRecord?.session);
  const others = useAppSelector(selectTimeline).filter(
    ({ id, timing }) => id !== eventId && timing !== "untimed",
  );
  if (!session) return null;

  const previous = others.findLast((event) => event.tMs <= tMs);
  const next = others.find((event) => event.tMs > tMs);

  return (
    <FontScaleLimit maxScale={1.15}>
      <Column gap="xs">
        <NumericReadout value={getLocalTimestamp(session, tMs).time} fontSize={30} align="center" />
        <AppText
          variant="footnote"
          tone="neutral"
          align="center"
          numberOfLines={2}
          style={styles.neighbors}
        >
          {joinTextParts([
            previous && t("sheets.correction.after", { entry: describeEvent(previous, t) }),
            next && t("sheets.correction.before", { entry: describeEvent(next, t) }),
          ])}
        </AppText>
        <Row gap="xs">
          {STEPS_MS.map((stepMs) => (
            <Button
              key={stepMs}
              isUnguarded
              label={(stepMs < 0 ? "−" : "+") + formatApproximateDuration(Math.abs(stepMs), t)}
              variant="tinted"
              size="medium"
              disabled={clampTimeMs(tMs + stepMs, range) === tMs}
              style={styles.step}
              onPress={() => onChange(clampTimeMs(tMs + stepMs, range))}
            />
          ))}
        </Row>
      </Column>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  // The height of two lines, so the buttons stay in place as the neighbors change.
  neighbors: { height: 40 },
  step: { flex: 1, minHeight: 48, paddingHorizontal: 0 },
});
