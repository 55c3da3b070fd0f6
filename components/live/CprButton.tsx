import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { RootState } from "../../src/store/createStore";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import {
  selectIsLongPause,
  selectPatient,
  selectSnapshot,
} from "../../src/store/selectors/sessionSelectors";
import { setCprOn } from "../../src/store/thunks/eventThunks";
import { formatDuration } from "../../src/time/formatTime";
import { floorToSecond, MINUTE_MS, SECOND_MS } from "../../src/time/time";
import { useTheme } from "../../src/ui/appearance";
import { Button } from "../ui/Button";

const ACTION_STYLES = {
  start: { icon: "play", tone: "danger", variant: "solid" },
  pause: { icon: "pause", tone: "primary", variant: "solid" },
  resume: { icon: "play", tone: "warning", variant: "solid" },
  startAfterPulse: { icon: "play", tone: "danger", variant: "outlined" },
  restart: { icon: "play", tone: "danger", variant: "outlined" },
} as const;

/** Starts and pauses CPR. In a pause it counts the hands-off time: amber, then red. */
export function CprButton(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const action = useAppSelector(selectCprAction);
  const handsOffMs = useAppSelector(selectDisplayedHandsOffMs);
  const { icon, tone: usualTone, variant } = ACTION_STYLES[action];
  const tone = useAppSelector(selectIsLongPause) ? "danger" : usualTone;
  const label = t(`session.cprActions.${action}`);

  return (
    <Button
      label={handsOffMs === null ? label : `${label}${EM_SPACE}${formatHandsOff(handsOffMs, t)}`}
      icon={icon}
      tone={tone}
      variant={variant}
      size="large"
      style={[styles.button, { borderColor: theme.tones[tone].solid }]}
      onPress={() => dispatch(setCprOn(action !== "pause"))}
    />
  );
}

const EM_SPACE = "\u2003";

function formatHandsOff(handsOffMs: number, t: TFunction): string {
  return handsOffMs < MINUTE_MS
    ? t("common.seconds", { value: handsOffMs / SECOND_MS })
    : formatDuration(handsOffMs);
}

function selectDisplayedHandsOffMs(state: RootState): number | null {
  const { handsOffMs } = selectSnapshot(state);
  return handsOffMs === null ? null : floorToSecond(handsOffMs);
}

function selectCprAction(state: RootState): keyof typeof ACTION_STYLES {
  const { isCprOn, phase, pause } = selectPatient(state);
  if (isCprOn) return "pause";
  if (phase === "pulse") return "startAfterPulse";
  if (phase === "stopped") return "restart";
  return pause ? "resume" : "start";
}

const styles = StyleSheet.create({ button: { borderWidth: 2, flexGrow: 1 } });
