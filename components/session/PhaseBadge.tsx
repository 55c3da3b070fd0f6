import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import type { RootState } from "../../src/store/createStore";
import { useAppSelector } from "../../src/store/hooks";
import {
  selectIsLongPause,
  selectIsRhythmCheckDue,
  selectSnapshot,
} from "../../src/store/selectors/sessionSelectors";
import { formatDuration } from "../../src/time/formatTime";
import { floorToSecond, MINUTE_MS, SECOND_MS } from "../../src/time/time";
import { Badge, type BadgeProps } from "../ui/Badge";
import { Row } from "../ui/Stack";
import { BeatPulse } from "./BeatPulse";

interface BadgeState {
  hasPulse: boolean;
  isCprOn: boolean;
  isRhythmCheckDue: boolean;
  isLongPause: boolean;
  handsOffMs: number | null;
}

export function PhaseBadge(): ReactElement {
  const { t } = useTranslation();
  const badgeState = useAppSelector(selectBadgeState, shallowEqual);
  return (
    <Row style={styles.row}>
      <Badge {...getBadgeProps(badgeState, t)} />
      {badgeState.isCprOn && <BeatPulse />}
    </Row>
  );
}

function selectBadgeState(state: RootState): BadgeState {
  const { phase, isCprOn, handsOffMs } = selectSnapshot(state);
  return {
    hasPulse: phase === "pulse",
    isCprOn,
    isRhythmCheckDue: selectIsRhythmCheckDue(state),
    isLongPause: selectIsLongPause(state),
    handsOffMs: handsOffMs === null ? null : floorToSecond(handsOffMs),
  };
}

function getBadgeProps(badgeState: BadgeState, t: TFunction): BadgeProps {
  const { hasPulse, isCprOn, isRhythmCheckDue, isLongPause, handsOffMs } = badgeState;
  if (hasPulse)
    return {
      label: t("events.rhythms.organized"),
      icon: "heart",
      tone: "success",
      isProminent: true,
    };
  if (handsOffMs !== null) {
    const duration =
      handsOffMs < MINUTE_MS
        ? t("common.seconds", { value: handsOffMs / SECOND_MS })
        : formatDuration(handsOffMs);
    const tone = isLongPause ? "danger" : "warning";
    return {
      label: t("session.handsOff", { duration }),
      icon: "hand-left",
      tone,
      isProminent: true,
    };
  }
  if (isRhythmCheckDue)
    return { label: t("session.checkRhythm"), icon: "pulse", tone: "warning", isProminent: true };
  if (isCprOn) return { label: t("session.cprInProgress"), tone: "success" };
  return { label: t("session.cprNotStarted"), tone: "neutral" };
}

const styles = StyleSheet.create({ row: { minHeight: 28 } });
