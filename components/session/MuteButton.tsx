import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TOGGLE_GUARD_MS } from "../../src/input/pressGuard";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectIsMetronomeOn } from "../../src/store/selectors/audioSelectors";
import { metronomeOverridden } from "../../src/store/slices/liveSlice";
import { Button } from "../ui/Button";

/** Shows the metronome's rate, and silences its clicks for this session. */
export function MuteButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectIsMetronomeOn);
  const rateBpm = useAppSelector((state) => state.settings.metronomeRate);
  return (
    <Button
      role="switch"
      aria-checked={isOn}
      aria-label={isOn ? t("session.mute", { rateBpm }) : t("session.unmute")}
      label={isOn ? String(rateBpm) : t("session.muted")}
      icon={isOn ? "volume-high" : "volume-mute"}
      tone={isOn ? "primary" : "warning"}
      variant="tinted"
      size="small"
      guardMs={TOGGLE_GUARD_MS}
      style={styles.button}
      onPress={() => dispatch(metronomeOverridden(!isOn))}
    />
  );
}

const styles = StyleSheet.create({ button: { gap: 3, paddingHorizontal: 0, width: 68 } });
