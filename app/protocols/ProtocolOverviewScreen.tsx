import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { OverviewStep } from "../../components/protocols/OverviewStep";
import { useShowPosition } from "../../components/protocols/useProtocolNavigation";
import { Card } from "../../components/ui/Card";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { TitleBar } from "../../components/ui/TitleBar";
import type { NodeId } from "../../src/clinical/nodeIds";
import { advancePosition } from "../../src/protocols/protocolPosition";
import { getNode, NODES, PROTOCOLS } from "../../src/protocols/protocols";
import type { RouteProps } from "../navigation/routes";

export function ProtocolOverviewScreen({ route }: RouteProps<"ProtocolOverview">): ReactElement {
  const { t } = useTranslation();
  const showPosition = useShowPosition();
  const position = route.params;
  const { protocolId } = getNode(position.nodeId);

  function openStep(nodeId: NodeId): void {
    showPosition(nodeId === position.nodeId ? position : advancePosition(position, nodeId, null));
  }

  return (
    <ScreenLayout
      header={
        <TitleBar overline={t("protocols.overview")} title={t(`protocols.names.${protocolId}`)} />
      }
    >
      {PROTOCOLS[protocolId].sections.map((section) => (
        <Fragment key={section.id}>
          <SectionLabel>{t(`protocols.sections.${section.id}`)}</SectionLabel>
          <Card>
            {NODES.filter((node) => node.section === section).map((node) => (
              <OverviewStep
                key={node.id}
                node={node}
                isCurrent={node.id === position.nodeId}
                onPress={() => openStep(node.id)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </ScreenLayout>
  );
}
