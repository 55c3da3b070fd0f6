import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { getDrugName } from "../../src/drugs/regimens";
import { describeBarStatus } from "../../src/format/describeBarStatus";
import { describeEvent } from "../../src/format/describeEvent";
import { formatSpokenDuration } from "../../src/format/formatDuration";
import type { BarStatus } from "../../src/session/barStatus";
import type { RootState } from "../../src/store/createStore";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectIsTraining } from "../../src/store/selectors/megacodeSelectors";
import {
  selectBarStatus,
  selectDisplayedElapsedMs,
  selectDueRegimenIds,
  selectHasOpenSession,
  selectIsIdle,
  selectRecentEvent,
} from "../../src/store/selectors/sessionSelectors";
import { selectOnboardingStep } from "../../src/store/selectors/settingsSelectors";
import { dismissReminder } from "../../src/store/thunks/eventThunks";
import { undoLastTap } from "../../src/store/thunks/undoThunks";
import { formatOffset } from "../../src/time/formatTime";
import { useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { RADII, SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { DismissButton } from "../live/DismissButton";
import { IdlePrompt } from "../live/IdlePrompt";
import { LogDoseButton } from "../live/LogDoseButton";
import { PromptButton } from "../live/PromptButton";
import { AppText } from "../ui/AppText";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { TimedRegion } from "./TimedRegion";
import { useShowLiveSession } from "./useShowLiveSession";

const ALERT_TONES: Partial<Record<BarStatus["kind"], Tone>> = {
  shock: "warning",
  rhythmCheck: "warning",
  longPause: "danger",
};

/** Keeps an open session in view on other screens. Its height is fixed, so it moves no control. */
export function SessionBar(): ReactElement | null {
  const isSessionReachable = useAppSelector(
    (state) => selectHasOpenSession(state) && selectOnboardingStep(state) === "complete",
  );
  const isIdle = useAppSelector(selectIsIdle);
  if (!isSessionReachable) return null;

  return (
    <FontScaleLimit maxScale={1}>
      <View style={styles.frame}>
        <TimedRegion selectActionKey={selectActionKey}>
          {isIdle ? <IdlePrompt /> : <StatusBarContent />}
        </TimedRegion>
      </View>
    </FontScaleLimit>
  );
}

function selectActionKey(state: RootState): string | boolean {
  return selectRecentEvent(state)?.id ?? selectDueRegimenIds(state)[0] ?? selectIsIdle(state);
}

/** The time, what is due, and what was just logged. The text leads back to the Live Session. */
function StatusBarContent(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showLiveSession = useShowLiveSession();
  const elapsedMs = useAppSelector(selectDisplayedElapsedMs);
  const status = useAppSelector(selectBarStatus, shallowEqual);
  const [dueRegimenId] = useAppSelector(selectDueRegimenIds, shallowEqual);
  const recentEvent = useAppSelector(selectRecentEvent);
  const trainingText = useAppSelector(selectIsTraining) && t("megacode.training");
  const alertTone = ALERT_TONES[status.kind];
  const { solid, onSolid } = useTheme().tones[alertTone ?? (dueRegimenId ? "drug" : "neutral")];

  const dueText = dueRegimenId && t("session.drugDue", { drug: getDrugName(dueRegimenId) });
  const alerts = [alertTone && describeBarStatus(status, t), dueText].filter(Boolean);
  const loggedText = recentEvent && t("session.logged", { entry: describeEvent(recentEvent, t) });
  const detail = loggedText ?? (alerts.length === 0 ? describeBarStatus(status, t) : undefined);

  return (
    <View style={[styles.bar, { backgroundColor: solid }]}>
      <Touchable
        aria-label={[
          t("session.barLink"),
          trainingText,
          formatSpokenDuration(elapsedMs, t),
          ...alerts,
          detail,
        ]
          .filter(Boolean)
          .join(", ")}
        style={styles.link}
        onPress={showLiveSession}
      >
        <Column>
          {trainingText && (
            <AppText variant="caption" weight="bold" color={onSolid}>
              {trainingText}
            </AppText>
          )}
          <AppText variant="heading" weight="heavy" color={onSolid} isTabular>
            {formatOffset(elapsedMs)}
          </AppText>
        </Column>
        <Column grows>
          {alerts.map((alert) => (
            <AppText key={alert} variant="footnote" weight="bold" color={onSolid}>
              {alert}
            </AppText>
          ))}
          {detail !== undefined && (
            <AppText
              variant="footnote"
              color={onSolid}
              numberOfLines={MAX_LINE_COUNT - alerts.length}
            >
              {detail}
            </AppText>
          )}
        </Column>
        {!recentEvent && !dueRegimenId && (
          <Row gap="xs">
            <AppText variant="detail" weight="bold" color={onSolid}>
              {t("session.barLink")}
            </AppText>
            <Icon name="chevron-up" color={onSolid} size={16} />
          </Row>
        )}
      </Touchable>
      <View style={styles.buttons}>
        {recentEvent && (
          <PromptButton
            label={t("session.undo")}
            tone="neutral"
            variant="white"
            onPress={() => dispatch(undoLastTap())}
          />
        )}
        {!recentEvent && dueText && (
          <>
            <LogDoseButton key={dueRegimenId} regimenId={dueRegimenId} />
            <DismissButton
              subject={dueText}
              color={onSolid}
              onPress={() => dispatch(dismissReminder(dueRegimenId))}
            />
          </>
        )}
      </View>
    </View>
  );
}

const MAX_LINE_COUNT = 3;

const styles = StyleSheet.create({
  frame: { height: TARGET_SIZES.gloved },
  bar: { borderRadius: RADII.tile + 2, flex: 1, flexDirection: "row" },
  link: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },

  buttons: { flexDirection: "row", gap: SPACING.xs, padding: SPACING.xs },
});
