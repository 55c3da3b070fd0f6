import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { isArrestRegimen } from "../../src/drugs/regimens";
import { describeLogAction } from "../../src/format/describeEvent";
import { describeStep } from "../../src/format/describeStep";
import { createAssessmentData, getChangedPhase } from "../../src/protocols/answerFacts";
import { isReadingOnly } from "../../src/protocols/currentStep";
import { getNode } from "../../src/protocols/protocols";
import type { EventData } from "../../src/record/eventData";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import type { PatientState } from "../../src/session/patient/patientState";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { selectDueRegimenIds } from "../../src/store/selectors/sessionSelectors";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { BulletList } from "../ui/BulletList";
import { Column } from "../ui/Stack";
import { DoseAlternatives } from "./DoseAlternatives";
import { DoseCard } from "./DoseCard";
import { EcgStrip } from "./EcgStrip";
import { RecordedFindings } from "./RecordedFindings";
import { ShockCard } from "./ShockCard";
import { StepEntry } from "./StepEntry";
import { TreatmentList } from "./TreatmentList";

/** What a step says and orders. A prohibition comes before the doses that it qualifies. */
export function StepContent({ position }: { position: ProtocolPosition }): ReactElement {
  const { t } = useTranslation();
  const node = getNode(position.nodeId);
  const patient = useAppSelector(selectProtocolPatient);
  const dueIds = useAppSelector(selectDueRegimenIds, shallowEqual);
  const text = describeStep(node.id, patient, t);
  const assessment = patient && createAssessmentData(position);
  const followsArrest =
    node.protocolId === "cardiacArrest" && patient && !isReadingOnly(patient, position);
  const otherDueIds = followsArrest
    ? dueIds.filter((id) => isArrestRegimen(id) && !node.regimenIds?.includes(id))
    : [];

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
      <RecordedFindings />
      {node.stripId && <EcgStrip stripId={node.stripId} height={60} />}
      {text.doNotGive !== undefined && (
        <Banner
          tone="danger"
          icon="ban"
          title={t("protocols.doNotGive")}
          message={text.doNotGive}
        />
      )}
      {node.shock && <ShockCard position={position} order={node.shock} />}
      {otherDueIds.map((regimenId) => (
        <DoseCard key={regimenId} position={position} regimenId={regimenId} />
      ))}
      {node.regimenIds && (
        <Column gap="xs">
          <DoseAlternatives position={position} regimenIds={node.regimenIds} />
          {node.additionalRegimenIds && (
            <DoseAlternatives
              position={position}
              regimenIds={node.additionalRegimenIds}
              isAdditional
            />
          )}
        </Column>
      )}
      {text.points && <BulletList items={text.points} />}
      {text.warning !== undefined && (
        <Banner tone="warning" icon="warning-outline" message={text.warning} />
      )}
      {node.list && <TreatmentList list={node.list} />}
      {node.entries?.map((data, index) => (
        <StepEntry key={index} position={position} data={data} label={describeLogAction(data, t)} />
      ))}
      {assessment && (
        <StepEntry
          position={position}
          data={assessment}
          label={describeAssessmentAction(patient, assessment, t)}
        />
      )}
    </Column>
  );
}

/** The button names the phase that it would change to. */
function describeAssessmentAction(
  patient: PatientState,
  assessment: EventData,
  t: TFunction,
): string {
  const label = t("protocols.logToSession");
  const phase = getChangedPhase(patient, [assessment]);
  if (!phase) return label;
  const pulseText = t(patient.episodeCount > 0 ? "events.rosc" : "rhythms.organized.name");
  return t("common.labeledValue", {
    label,
    value: phase === "pulse" ? pulseText : t("events.arrest"),
  });
}
