import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeAnswer } from "../../src/format/describeStep";
import type { StepText } from "../../src/i18n/translation";
import { isLinkedReference, rewindPosition } from "../../src/protocols/protocolPosition";
import { getNode } from "../../src/protocols/protocols";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Grid } from "../ui/Grid";
import { getAnswerTone } from "./answerStyles";
import { useAnswerStep } from "./useProtocolNavigation";

interface Props {
  position: ProtocolPosition;
  onMove: (position: ProtocolPosition) => void;
}

/** The buttons that follow an action: its reassessment answers, or Next. */
export function ActionAnswers({ position, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const answerStep = useAnswerStep();
  const patient = useAppSelector(selectProtocolPatient);
  const { question }: StepText = t(`steps.${position.nodeId}`, { returnObjects: true });

  if (isLinkedReference(position)) {
    return (
      <Button
        label={t("protocols.resumeSequence")}
        size="medium"
        onPress={() => onMove(rewindPosition(position, -1))}
      />
    );
  }
  return (
    <>
      {question !== undefined && (
        <AppText variant="heading" role="heading" style={styles.question}>
          {question}
        </AppText>
      )}
      <Grid columnCount={2}>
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
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  answer: { flexGrow: 1 },
});
