import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import { describeNextDue } from "../../src/format/describeNextDue";
import { formatSpokenDuration } from "../../src/format/formatDuration";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { getDueReminders } from "../../src/session/sessionSnapshot";
import { useAppSelector } from "../../src/store/hooks";
import {
  selectDisplayedElapsedMs,
  selectHasOpenSession,
  selectIsIdle,
  selectNextDue,
  selectSnapshot,
} from "../../src/store/selectors/sessionSelectors";
import { selectOnboardingStep } from "../../src/store/selectors/settingsSelectors";
import { formatOffset } from "../../src/time/formatTime";
import { useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { RADII, SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { IdlePrompt } from "./IdlePrompt";
import { ReminderPrompt } from "./ReminderPrompt";

const BAR_TONES = {
  longPause: "danger",
  rhythmCheck: "warning",
  upcomingRhythmCheck: "neutral",
  upcomingDose: "neutral",
  none: "neutral",
} satisfies Record<string, Tone>;

/** Keeps an open session in view on other screens: its time, what is due, and a way back. */
export function SessionBar(): ReactElement | null {
  const isSessionReachable = useAppSelector(
    (state) => selectHasOpenSession(state) && selectOnboardingStep(state) === "complete",
  );
  const isIdle = useAppSelector(selectIsIdle);
  const [dueRegimenId, ...otherDueIds] = useAppSelector(
    (state) => getDueReminders(selectSnapshot(state)).map((reminder) => reminder.regimenId),
    shallowEqual,
  );
  if (!isSessionReachable) return null;
  return (
    <FontScaleLimit maxScale={1.15}>
      <Column gap="sm">
        <SessionLink />
        {isIdle && <IdlePrompt />}
        {!isIdle && dueRegimenId && (
          <ReminderPrompt regimenId={dueRegimenId} otherDueCount={otherDueIds.length} />
        )}
      </Column>
    </FontScaleLimit>
  );
}

function SessionLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const elapsedMs = useAppSelector(selectDisplayedElapsedMs);
  const nextDue = useAppSelector(selectNextDue, shallowEqual);
  const { solid, onSolid } = useTheme().tones[BAR_TONES[nextDue.kind]];
  const description = describeNextDue(nextDue, t);
  return (
    <Touchable
      aria-label={`${t("session.barLink")}, ${formatSpokenDuration(elapsedMs, t)}, ${description}`}
      guardMs={LOG_GUARD_MS}
      style={[styles.bar, { backgroundColor: solid }]}
      onPress={() => navigation.navigate("LiveSession", undefined, { pop: true })}
    >
      <AppText variant="heading" weight="heavy" color={onSolid} isTabular>
        {formatOffset(elapsedMs)}
      </AppText>
      <Column grows>
        <AppText variant="footnote" color={onSolid} isTabular>
          {description}
        </AppText>
      </Column>
      <AppText variant="detail" weight="bold" color={onSolid}>
        {t("session.barLink")}
      </AppText>
      <Icon name="chevron-up" color={onSolid} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: "center",
    borderRadius: RADII.tile,
    flexDirection: "row",
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: 14,
  },
});
