import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlgorithmChart } from "../../components/algorithms/AlgorithmChart";
import { StepIndex } from "../../components/algorithms/StepIndex";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { RecordedFindings } from "../../components/protocols/RecordedFindings";
import { useShowPosition } from "../../components/protocols/useProtocolNavigation";
import { AppText } from "../../components/ui/AppText";
import { HeaderButton } from "../../components/ui/HeaderButton";
import { TitleBar } from "../../components/ui/TitleBar";
import type { NodeId } from "../../src/clinical/nodeIds";
import { ALGORITHMS } from "../../src/protocols/algorithms";
import { findCurrentPosition } from "../../src/protocols/currentStep";
import { advancePosition, getStartPosition } from "../../src/protocols/protocolPosition";
import { useAppSelector } from "../../src/store/hooks";
import {
  selectProtocolPatient,
  selectProtocolPosition,
} from "../../src/store/selectors/protocolSelectors";
import type { RouteProps } from "../navigation/routes";

/** A protocol on one page. It marks the step that it was opened from, or else the session's step. */
export function AlgorithmScreen({ route }: RouteProps<"Algorithm">): ReactElement {
  const { t } = useTranslation();
  const showPosition = useShowPosition();
  const patient = useAppSelector(selectProtocolPatient);
  const recordedPosition = useAppSelector(selectProtocolPosition);
  const { algorithmId } = route.params;
  const position =
    route.params.position ??
    (patient && findCurrentPosition(patient, recordedPosition, algorithmId));
  const origin = position ?? getStartPosition(algorithmId);

  function openStep(nodeId: NodeId): void {
    showPosition(nodeId === origin.nodeId ? origin : advancePosition(origin, nodeId, null));
  }

  const header = (
    <TitleBar
      overline={t("algorithms.name")}
      title={t(`protocols.names.${algorithmId}`)}
      trailing={
        <HeaderButton
          icon="footsteps-outline"
          label={t("algorithms.steps")}
          onPress={() => showPosition(origin)}
        />
      }
    />
  );

  return (
    <ScreenLayout header={header}>
      <RecordedFindings />
      <AlgorithmChart
        algorithm={ALGORITHMS[algorithmId]}
        currentNodeId={position?.nodeId}
        onOpenStep={openStep}
      />
      <AppText variant="caption" tone="neutral" align="center">
        {t("algorithms.hint")}
      </AppText>
      <StepIndex protocolId={algorithmId} onOpenStep={openStep} />
    </ScreenLayout>
  );
}
