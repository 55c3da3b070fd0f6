import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { findPhaseMismatch, type PhaseMismatchId } from "../../src/protocols/currentStep";
import { getStartPosition } from "../../src/protocols/protocolPosition";
import { ARREST } from "../../src/record/eventFactories";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { logEvent, logRhythm } from "../../src/store/thunks/eventThunks";
import type { Tone } from "../../src/ui/themes";
import { PromptButton } from "../live/PromptButton";
import { PromptCard } from "../live/PromptCard";
import { useShowLiveSession } from "../session/useShowLiveSession";
import { useShowPosition } from "./useProtocolNavigation";

/** Leads a step that does not fit the phase on record, with the one tap that would make it fit. */
export function PhaseNotice({ position }: { position: ProtocolPosition }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showLiveSession = useShowLiveSession();
  const showPosition = useShowPosition();
  const patient = useAppSelector(selectProtocolPatient);
  const mismatchId = patient && findPhaseMismatch(patient, position);
  if (!mismatchId) return null;

  function logPulse(): void {
    dispatch(logRhythm("organized"));
    showPosition(position);
  }

  function showArrestStep(): void {
    showPosition(getStartPosition("cardiacArrest"));
  }

  function openLiveSession(): void {
    showLiveSession();
  }

  function logPulseLoss(): void {
    dispatch(logEvent(ARREST));
    showArrestStep();
    openLiveSession();
  }

  const actions: Record<PhaseMismatchId, { tone: Tone; onPress: () => void }> = {
    pulseUnknown: { tone: "success", onPress: logPulse },
    roscMissing: { tone: "success", onPress: logPulse },
    pulseOnRecord: { tone: "danger", onPress: logPulseLoss },
    inArrest: { tone: "primary", onPress: showArrestStep },
    stopped: { tone: "primary", onPress: openLiveSession },
  };

  return (
    <PromptCard
      tone="neutral"
      variant="surface"
      title={t(mismatchId === "pulseUnknown" ? "protocols.isTherePulse" : "protocols.readingOnly")}
      message={t(`protocols.mismatches.${mismatchId}.message`)}
      style={styles.card}
    >
      <PromptButton
        label={t(`protocols.mismatches.${mismatchId}.action`)}
        {...actions[mismatchId]}
      />
    </PromptCard>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 0, minHeight: 68 } });
