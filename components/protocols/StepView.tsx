import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeStep } from "../../src/format/describeStep";
import { getNode } from "../../src/protocols/protocols";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { SPACING } from "../../src/ui/tokens";
import { ProhibitionList } from "../drugs/ProhibitionList";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { BulletList } from "../ui/BulletList";
import { Card } from "../ui/Card";
import { EntranceView } from "../ui/EntranceView";
import { Column } from "../ui/Stack";
import { AssessmentEntry } from "./AssessmentEntry";
import { EcgStrip } from "./EcgStrip";
import { QuestionOptions } from "./QuestionOptions";
import { RecordedFindings } from "./RecordedFindings";
import { StepEntries } from "./StepEntries";
import { StepLinks } from "./StepLinks";
import { StepTreatments } from "./StepTreatments";
import { TreatmentList } from "./TreatmentList";

interface Props {
  position: ProtocolPosition;
  onMove: (position: ProtocolPosition) => void;
}

/** What a step asks, says and orders. A prohibition comes before the doses that it qualifies. */
export function StepView({ position, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const node = getNode(position.nodeId);
  const text = describeStep(node.id, useAppSelector(selectProtocolPatient), t);

  return (
    <EntranceView style={styles.step}>
      <Column gap="xs" style={styles.heading}>
        <AppText variant="title" role="heading">
          {text.title}
        </AppText>
        {text.body !== undefined && (
          <AppText variant={node.kind === "question" ? "detail" : "body"} tone="neutral">
            {text.body}
          </AppText>
        )}
      </Column>
      {text.doNotGive && (
        <ProhibitionList title={t("protocols.doNotGive")} items={text.doNotGive} />
      )}
      {text.warning !== undefined && (
        <Banner tone="warning" icon="warning-outline" message={text.warning} />
      )}
      {node.kind === "question" && <QuestionOptions position={position} />}
      <RecordedFindings />
      {node.stripId && (
        <Card style={styles.strip}>
          <EcgStrip stripId={node.stripId} height={60} />
          <AppText variant="caption" tone="neutral" align="center">
            {t("protocols.schematic")}
          </AppText>
        </Card>
      )}
      <StepTreatments position={position} />
      {text.points && (
        <Card>
          <BulletList items={text.points} />
        </Card>
      )}
      {node.list && <TreatmentList list={node.list} />}
      <AssessmentEntry position={position} />
      <StepEntries position={position} />
      <View style={styles.links}>
        <StepLinks position={position} onMove={onMove} />
      </View>
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: 10 },
  heading: { paddingHorizontal: SPACING.xs },
  strip: { gap: 0, paddingVertical: SPACING.sm },
  links: { marginTop: "auto" },
});
