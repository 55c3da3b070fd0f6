import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { PathChips } from "../../components/protocols/PathChips";
import { PhaseNotice } from "../../components/protocols/PhaseNotice";
import { StepFooter } from "../../components/protocols/StepFooter";
import { StepView } from "../../components/protocols/StepView";
import { useShowPosition } from "../../components/protocols/useProtocolNavigation";
import { HeaderButton } from "../../components/ui/HeaderButton";
import { IconButton } from "../../components/ui/IconButton";
import { useGuardedView } from "../../components/ui/PressGuardProvider";
import { TitleBar } from "../../components/ui/TitleBar";
import { useAndroidBack } from "../../components/ui/useAndroidBack";
import { useAnnouncement } from "../../components/ui/useAnnouncement";
import { describeStep } from "../../src/format/describeStep";
import { resolvePosition } from "../../src/protocols/currentStep";
import { getStartPosition, rewindPosition } from "../../src/protocols/protocolPosition";
import { getNode } from "../../src/protocols/protocols";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import type { RouteProps } from "../navigation/routes";

/** Shows the position in the route, or else the one in the open session's record. */
export function ProtocolScreen({ route }: RouteProps<"Protocol">): ReactElement | null {
  const patient = useAppSelector(selectProtocolPatient);
  const recordedPosition = useAppSelector((state) => state.activeRecord?.protocol?.position);
  const position = route.params.position ?? recordedPosition ?? getStartPosition("assessment");
  return <ProtocolStep position={patient ? resolvePosition(patient, position) : position} />;
}

function ProtocolStep({ position }: { position: ProtocolPosition }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showPosition = useShowPosition();
  const patient = useAppSelector(selectProtocolPatient);
  const { nodeId, path } = position;
  const { protocolId } = getNode(nodeId);

  function returnOneStep(): void {
    if (path.length === 0) navigation.goBack();
    else showPosition(rewindPosition(position, -1));
  }

  useGuardedView(`${path.length}:${nodeId}`);
  useAndroidBack(isFocused ? returnOneStep : null);
  useAnnouncement(isFocused ? describeStep(nodeId, patient, t).title : null);

  const header = (
    <TitleBar
      overline={t("protocols.overline")}
      title={t(`protocols.names.${protocolId}`)}
      leading={<IconButton icon="close" label={t("protocols.leave")} onPress={navigation.goBack} />}
      trailing={
        protocolId !== "assessment" && (
          <HeaderButton
            icon="git-network-outline"
            label={t("algorithms.name")}
            onPress={() => navigation.navigate("Algorithm", { algorithmId: protocolId, position })}
          />
        )
      }
    />
  );

  return (
    <ScreenLayout
      header={header}
      footer={<StepFooter position={position} onBack={returnOneStep} />}
      scrollResetKey={`${path.length}:${nodeId}`}
    >
      <PhaseNotice position={position} />
      {path.length > 0 && (
        <PathChips
          path={path}
          onSelect={(pathIndex) => showPosition(rewindPosition(position, pathIndex))}
        />
      )}
      <StepView position={position} onMove={showPosition} />
    </ScreenLayout>
  );
}
