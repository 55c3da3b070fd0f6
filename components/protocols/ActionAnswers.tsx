import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { StepText } from "../../src/i18n/translation";
import { TOGGLE_GUARD_MS } from "../../src/input/pressGuard";
import {
  advancePosition,
  isLinkedReference,
  type ProtocolPosition,
  rewindPosition,
} from "../../src/protocols/protocolPosition";
import { getNode } from "../../src/protocols/protocols";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Grid } from "../ui/Grid";
import { isEmergencyAnswer } from "./answerStyles";

interface Props {
  position: ProtocolPosition;
  onMove: (position: ProtocolPosition) => void;
}

/** The buttons that follow an action: its reassessment, or simply the way on. */
export function ActionAnswers({ position, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const { question }: StepText = t(`steps.${position.nodeId}`, { returnObjects: true });

  if (isLinkedReference(position)) {
    return (
      <Button
        label={t("protocols.resumeSequence")}
        size="medium"
        guardMs={TOGGLE_GUARD_MS}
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
        {getNode(position.nodeId).options.map(({ answerId, nextId }) => (
          <Button
            key={answerId}
            label={t(`answers.${answerId}.label`)}
            tone={isEmergencyAnswer(answerId) ? "danger" : "primary"}
            size="medium"
            guardMs={TOGGLE_GUARD_MS}
            style={styles.answer}
            onPress={() => onMove(advancePosition(position, nextId, answerId))}
          />
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  answer: { flexGrow: 1 },
});
