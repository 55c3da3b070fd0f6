import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StepText } from "../../src/i18n/translation";
import {
  getAssessmentAnswerIds,
  type ProtocolPosition,
} from "../../src/protocols/protocolPosition";
import { getNode } from "../../src/protocols/protocols";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { BulletList } from "../ui/BulletList";
import { Column } from "../ui/Stack";
import { DoseAlternatives } from "./DoseAlternatives";
import { EcgStrip } from "./EcgStrip";
import { LogNoteButton } from "./LogNoteButton";
import { ShockCard } from "./ShockCard";
import { TreatmentList } from "./TreatmentList";

/** What a step says and orders. A prohibition comes before the doses that it qualifies. */
export function StepContent({ position }: { position: ProtocolPosition }): ReactElement {
  const { t } = useTranslation();
  const node = getNode(position.nodeId);
  const text: StepText = t(`steps.${node.id}`, { returnObjects: true });
  const isAssessmentResult = node.protocolId === "assessment" && node.kind === "action";
  const findingIds = isAssessmentResult ? getAssessmentAnswerIds(position) : [];

  return (
    <Column gap="md">
      <Column gap="xs">
        <AppText variant="overline" tone="primary">
          {t("protocols.step", { stepNumber: position.path.length + 1 })}
        </AppText>
        <AppText variant="headline" role="heading">
          {text.title}
        </AppText>
        {text.body !== undefined && <AppText tone="neutral">{text.body}</AppText>}
      </Column>
      {node.stripId && <EcgStrip stripId={node.stripId} height={60} />}
      {text.doNotGive !== undefined && (
        <Banner
          tone="danger"
          icon="ban"
          title={t("protocols.doNotGive")}
          message={text.doNotGive}
        />
      )}
      {node.shock && <ShockCard order={node.shock} />}
      {node.regimenIds && (
        <Column gap="xs">
          <DoseAlternatives regimenIds={node.regimenIds} />
          {node.additionalRegimenIds && (
            <DoseAlternatives regimenIds={node.additionalRegimenIds} isAdditional />
          )}
        </Column>
      )}
      {text.points && <BulletList items={text.points} />}
      {text.warning !== undefined && (
        <Banner tone="warning" icon="warning-outline" message={text.warning} />
      )}
      {node.list && <TreatmentList list={node.list} />}
      {node.notePreset && (
        <LogNoteButton
          label={t("common.labeledValue", {
            label: t("common.log"),
            value: t(`events.presets.${node.notePreset}`),
          })}
          note={{ kind: "preset", preset: node.notePreset }}
        />
      )}
      {findingIds.length > 0 && (
        <LogNoteButton
          label={t("protocols.logToSession")}
          note={{ kind: "assessment", findingIds }}
        />
      )}
    </Column>
  );
}
