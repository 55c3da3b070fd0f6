import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectIsMetronomeOn } from "../../src/store/selectors/audioSelectors";
import { metronomeOverridden } from "../../src/store/slices/activeRecordSlice";
import { useAppearance } from "../../src/ui/appearance";
import { TARGET_SIZES } from "../../src/ui/tokens";
import { Button } from "../ui/Button";

const ON_STYLE = { icon: "volume-high", tone: "primary", variant: "tinted" } as const;
const OFF_STYLE = { icon: "volume-mute", tone: "warning", variant: "tinted" } as const;
const STOPPED_STYLE = { icon: "volume-mute", tone: "danger", variant: "solid" } as const;

/** Shows the metronome's rate, and silences its clicks for this session. */
export function MuteButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectIsMetronomeOn);
  const rateBpm = useAppSelector((state) => state.settings.metronomeRate);
  const isAudioStopped = useAppSelector((state) => state.device.isAudioStopped);
  const switchStyle = isOn ? ON_STYLE : OFF_STYLE;
  const { icon, ...colors } = isAudioStopped ? STOPPED_STYLE : switchStyle;
  const { isNarrow } = useAppearance();
  return (
    <Button
      role="switch"
      aria-checked={isOn}
      aria-label={isOn ? t("session.mute", { rateBpm }) : t("session.unmute")}
      label={isOn ? String(rateBpm) : t("session.muted")}
      {...colors}
      icon={isNarrow ? undefined : icon}
      size="small"
      style={[styles.button, { width: isNarrow ? TARGET_SIZES.standard : 68 }]}
      onPress={() => dispatch(metronomeOverridden(!isOn))}
    />
  );
}

const styles = StyleSheet.create({ button: { gap: 3, paddingHorizontal: 0 } });
