import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isReadingOnly } from "../../src/protocols/currentStep";
import { getNode } from "../../src/protocols/protocols";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { startSession } from "../../src/store/thunks/sessionThunks";
import { useConfirmNewSession } from "../session/useStartSession";
import { Button, type ButtonProps } from "../ui/Button";
import { useShowPosition } from "./useProtocolNavigation";

interface Props extends Pick<
  ButtonProps,
  "label" | "aria-label" | "caption" | "icon" | "tone" | "variant"
> {
  position: ProtocolPosition;
  onLog: () => unknown;
}

/** Logs from a step. With no session it starts one, and says so. A step being read has none. */
export function StepLogButton({ position, onLog, ...button }: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmNewSession = useConfirmNewSession();
  const showPosition = useShowPosition();
  const patient = useAppSelector(selectProtocolPatient);
  if (patient && isReadingOnly(patient, position)) return null;

  async function handlePress(): Promise<void> {
    if (!patient) {
      if (!(await confirmNewSession())) return;
      dispatch(startSession({ hasPulse: getNode(position.nodeId).section.hasPulse }));
    }
    showPosition(position);
    onLog();
  }

  return (
    <Button
      {...button}
      caption={patient ? button.caption : t("protocols.startsSession")}
      style={styles.button}
      size="medium"
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: 104 } });
