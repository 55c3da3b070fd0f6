import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TOGGLE_GUARD_MS } from "../../src/input/pressGuard";
import type { RootState } from "../../src/store/createStore";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import {
  selectHasCprStarted,
  selectIsLongPause,
  selectSnapshot,
} from "../../src/store/selectors/sessionSelectors";
import { setCprOn } from "../../src/store/thunks/eventThunks";
import { useTheme } from "../../src/ui/appearance";
import { Button } from "../ui/Button";

type CprAction = "start" | "pause" | "resume" | "restart";

export function CprButton(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const action = useAppSelector(selectCprAction);
  const isLongPause = useAppSelector(selectIsLongPause);
  const tone = isLongPause || action === "start" || action === "restart" ? "danger" : "primary";
  return (
    <Button
      label={t(`session.cprActions.${action}`)}
      icon={action === "pause" ? "pause" : "play"}
      tone={tone}
      variant={action === "restart" ? "outlined" : "solid"}
      size="large"
      guardMs={TOGGLE_GUARD_MS}
      style={[styles.button, { borderColor: theme.tones[tone].solid }]}
      onPress={() => dispatch(setCprOn(action !== "pause"))}
    />
  );
}

function selectCprAction(state: RootState): CprAction {
  const { isCprOn, phase } = selectSnapshot(state);
  if (isCprOn) return "pause";
  if (phase === "pulse") return "restart";
  return selectHasCprStarted(state) ? "resume" : "start";
}

const styles = StyleSheet.create({ button: { borderWidth: 2, flexGrow: 1 } });
