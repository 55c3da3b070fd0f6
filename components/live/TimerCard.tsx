import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatSpokenDuration } from "../../src/format/formatDuration";
import type { RootState } from "../../src/store/createStore";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import {
  selectActionPrompt,
  selectDisplayedElapsedMs,
  selectIsIdle,
  selectIsRhythmCheckDue,
  selectPhase,
} from "../../src/store/selectors/sessionSelectors";
import { timeReadoutRequested } from "../../src/store/slices/liveSlice";
import { formatOffset } from "../../src/time/formatTime";
import { useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { SPACING } from "../../src/ui/tokens";
import { TimedRegion } from "../session/TimedRegion";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { NumericReadout } from "../ui/NumericReadout";
import { Column } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { CycleRing } from "./CycleRing";
import { PhaseBadge } from "./PhaseBadge";
import { useLiveLayout } from "./useLiveLayout";

/** The elapsed time, the cycle countdown and the state of CPR. Its color is the alert level. */
export function TimerCard(): ReactElement {
  const theme = useTheme();
  const { heightRatio, contentScale, isScrolling } = useLiveLayout();
  const tone = useAppSelector(selectAlertTone);
  const colors = tone && {
    backgroundColor: theme.tones[tone].tint,
    borderColor: theme.tones[tone].graphic,
  };
  return (
    <FontScaleLimit maxScale={1.15}>
      <Card style={[styles.card, colors, isScrolling && styles.padded]}>
        <Column grows>
          <ElapsedReadout fontSize={Math.round((38 + 26 * heightRatio) * contentScale)} />
          <PhaseBadge />
        </Column>
        <TimedRegion selectActionKey={selectIsRhythmCheckDue}>
          <CycleRing size={Math.round((82 + 44 * heightRatio) * contentScale)} />
        </TimedRegion>
      </Card>
    </FontScaleLimit>
  );
}

/** Tapping it has the voice read the time. */
function ElapsedReadout({ fontSize }: { fontSize: number }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const elapsedMs = useAppSelector(selectDisplayedElapsedMs);
  // While the action row shows the rhythms or a shock, this label carries the rhythm prompt.
  const showsRhythmCheck = useAppSelector(
    (state) => selectIsRhythmCheckDue(state) && selectActionPrompt(state).kind !== "rhythmCheckDue",
  );
  const label = t(showsRhythmCheck ? "session.checkRhythm" : "session.elapsed");
  return (
    <Touchable
      aria-label={`${label}, ${formatSpokenDuration(elapsedMs, t)}`}
      onPress={() => dispatch(timeReadoutRequested())}
    >
      <AppText
        variant="overline"
        tone={showsRhythmCheck ? "warning" : "neutral"}
        style={styles.label}
      >
        {label}
      </AppText>
      <NumericReadout value={formatOffset(elapsedMs)} fontSize={fontSize} />
    </Touchable>
  );
}

function selectAlertTone(state: RootState): Tone | null {
  if (selectPhase(state) === "stopped" || selectIsIdle(state)) return "neutral";
  return selectIsRhythmCheckDue(state) ? "warning" : null;
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    flexDirection: "row",
    flexGrow: 1,
    gap: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: 0,
  },
  padded: { paddingVertical: SPACING.sm },
  label: { marginBottom: -2 },
});
