import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { isReadingOnly } from "../../src/protocols/currentStep";
import { getNode } from "../../src/protocols/protocols";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { startSession } from "../../src/store/thunks/sessionThunks";
import { Button, type ButtonProps } from "../ui/Button";
import { useShowPosition } from "./useProtocolNavigation";

interface Props extends Pick<ButtonProps, "label" | "aria-label" | "icon" | "tone" | "variant"> {
  position: ProtocolPosition;
  onLog: () => unknown;
}

/** Logs from a step. With no session it starts one, and says so. A step being read has none. */
export function StepLogButton({ position, onLog, ...button }: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showPosition = useShowPosition();
  const patient = useAppSelector(selectProtocolPatient);
  if (patient && isReadingOnly(patient, position)) return null;

  function handlePress(): void {
    if (!patient) dispatch(startSession({ hasPulse: getNode(position.nodeId).section.hasPulse }));
    showPosition(position);
    onLog();
  }

  return (
    <Button
      {...button}
      caption={patient ? undefined : t("protocols.startsSession")}
      size="medium"
      guardMs={LOG_GUARD_MS}
      onPress={handlePress}
    />
  );
}
