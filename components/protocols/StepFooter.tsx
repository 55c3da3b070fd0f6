import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeAnswer } from "../../src/format/describeStep";
import type { StepText } from "../../src/i18n/translation";
import { isLinkedReference } from "../../src/protocols/protocolPosition";
import { getNode, PROTOCOLS } from "../../src/protocols/protocols";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Stack";
import { getAnswerTone } from "./answerStyles";
import { useAnswerStep } from "./useProtocolNavigation";

interface Props {
  position: ProtocolPosition;
  onBack: () => void;
}

/** Keeps Back, "Getting worse" and the answers to an action or a checklist in view. */
export function StepFooter({ position, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, protocolId } = getNode(position.nodeId);
  const { question }: StepText = t(`steps.${position.nodeId}`, { returnObjects: true });

  if (isLinkedReference(position))
    return <Button label={t("protocols.resumeSequence")} icon="arrow-back" onPress={onBack} />;

  return (
    <FontScaleLimit maxScale={1.15}>
      <Row>
        <IconButton
          icon="arrow-back"
          label={t("protocols.previousStep")}
          isUnguarded
          onPress={onBack}
        />
        <Column grows>
          {(question !== undefined || kind === "checklist") && (
            <AppText variant="label" role="heading">
              {question ?? t("protocols.checklistQuestion")}
            </AppText>
          )}
        </Column>
        {PROTOCOLS[protocolId].deteriorations.length > 0 && (
          <Button
            label={t("protocols.gettingWorse")}
            tone="danger"
            variant="tinted"
            size="small"
            onPress={() => navigation.navigate("Deterioration", position)}
          />
        )}
      </Row>
      {kind !== "question" && <PinnedAnswers position={position} />}
    </FontScaleLimit>
  );
}

function PinnedAnswers({ position }: Pick<Props, "position">): ReactElement {
  const { t } = useTranslation();
  const answerStep = useAnswerStep();
  const patient = useAppSelector(selectProtocolPatient);

  return (
    <Row align="stretch" style={styles.answers}>
      {getNode(position.nodeId).options.map((option) => {
        const { label, effect } = describeAnswer(patient, position, option, t);
        return (
          <Button
            key={option.answerId}
            label={label}
            caption={effect}
            tone={getAnswerTone(option.answerId) ?? "primary"}
            size="medium"
            style={styles.answer}
            onPress={() => answerStep(position, option)}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  answers: { gap: 6 },
  answer: { flex: 1, paddingHorizontal: SPACING.xs },
});
