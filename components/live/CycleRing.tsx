import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shallowEqual } from "react-redux";
import { DRUGS } from "../../src/drugs/drugs";
import { getDrugName, getRegimen, type RegimenId } from "../../src/drugs/regimens";
import { formatSpokenDuration } from "../../src/format/formatDuration";
import { CYCLE_MS } from "../../src/session/cprCycle";
import { isPendingReminder } from "../../src/session/drugReminders";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import {
  selectDoseCountdown,
  selectIsRhythmCheckDue,
  selectPatient,
  selectSnapshot,
} from "../../src/store/selectors/sessionSelectors";
import { dismissReminder } from "../../src/store/thunks/eventThunks";
import { formatDuration } from "../../src/time/formatTime";
import { ceilToSecond } from "../../src/time/time";
import type { Tone } from "../../src/ui/themes";
import { useAgeMs } from "../session/useAgeMs";
import { AppText } from "../ui/AppText";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { NumericReadout } from "../ui/NumericReadout";
import { ProgressRing } from "../ui/ProgressRing";
import { Touchable } from "../ui/Touchable";
import { useLiveLayout } from "./useLiveLayout";

/** Counts down to the next rhythm check or, with a pulse, to the next dose. Otherwise it counts up. */
export function CycleRing({ size }: { size: number }): ReactElement {
  const { phase, phaseEvent } = useAppSelector(selectPatient);
  const nextRegimenId = useAppSelector(
    (state) => selectSnapshot(state).reminders.find(isPendingReminder)?.regimenId,
  );
  if (!phaseEvent || phase === "arrest") return <CountdownRing size={size} />;
  return nextRegimenId ? (
    <DoseRing size={size} regimenId={nextRegimenId} />
  ) : (
    <PhaseRing size={size} onsetMs={phaseEvent.tMs} />
  );
}

/** While a rhythm check is due, the ring is also a button that dismisses it. */
function CountdownRing({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isRhythmCheckDue = useAppSelector(selectIsRhythmCheckDue);
  const { number, remainingMs } = useAppSelector((state) => {
    const { cycle } = selectSnapshot(state);
    return { number: cycle.number, remainingMs: ceilToSecond(cycle.remainingMs) };
  }, shallowEqual);
  const label = t("session.cycleRemaining", {
    number,
    duration: formatSpokenDuration(remainingMs, t),
  });

  const ring = (
    <LabeledRing
      size={size}
      tone={isRhythmCheckDue ? "warning" : "primary"}
      progress={remainingMs / CYCLE_MS}
      value={formatDuration(remainingMs)}
      caption={t("session.cycle", { number })}
      accessibleName={label}
    />
  );
  if (!isRhythmCheckDue) return ring;
  return (
    <Touchable
      aria-label={`${label}. ${t("session.dismissRhythmCheck")}`}
      onPress={() => dispatch(dismissReminder("rhythmCheck"))}
    >
      {ring}
    </Touchable>
  );
}

function DoseRing({ size, regimenId }: { size: number; regimenId: RegimenId }): ReactElement {
  const { t } = useTranslation();
  const { remainingMs, progress } = useAppSelector(
    (state) => selectDoseCountdown(state, regimenId),
    shallowEqual,
  );
  const drug = getDrugName(regimenId);
  const isDue = remainingMs === 0;

  return (
    <LabeledRing
      size={size}
      tone="drug"
      progress={isDue ? 1 : 1 - progress}
      value={isDue ? t("session.due") : formatDuration(remainingMs)}
      caption={useLiveLayout().isCompact ? DRUGS[getRegimen(regimenId).drugId].abbreviation : drug}
      accessibleName={
        isDue
          ? t("session.drugDue", { drug })
          : t("session.drugDueIn", { drug, duration: formatSpokenDuration(remainingMs, t) })
      }
    />
  );
}

function PhaseRing({ size, onsetMs }: { size: number; onsetMs: number }): ReactElement {
  const { t } = useTranslation();
  const { phase, phaseEvent, episodeCount } = useAppSelector(selectPatient);
  const durationMs = useAgeMs(onsetMs);
  const pulseCaption = t(
    episodeCount > 0 && phaseEvent?.timing !== "untimed"
      ? "session.sinceRosc"
      : "session.withPulse",
  );
  const caption = phase === "stopped" ? t("session.stopped") : pulseCaption;

  return (
    <LabeledRing
      size={size}
      tone={phase === "stopped" ? "neutral" : "success"}
      progress={1}
      value={formatDuration(durationMs)}
      caption={caption}
      accessibleName={`${formatSpokenDuration(durationMs, t)}, ${caption}`}
    />
  );
}

interface LabeledRingProps {
  size: number;
  tone: Tone;
  progress: number;
  value: string;
  caption: string;
  accessibleName: string;
}

function LabeledRing({
  size,
  value,
  caption,
  accessibleName,
  ...ring
}: LabeledRingProps): ReactElement {
  return (
    <View accessible role="timer" aria-label={accessibleName}>
      <FontScaleLimit maxScale={1}>
        <ProgressRing size={size} strokeWidth={Math.round(size / 14)} {...ring}>
          <NumericReadout value={value} fontSize={size * 0.27} align="center" />
          <AppText variant="caption" tone="neutral">
            {caption}
          </AppText>
        </ProgressRing>
      </FontScaleLimit>
    </View>
  );
}
