import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TOGGLE_GUARD_MS } from "../../src/input/pressGuard";
import type { NodeOption, StepText } from "../../src/protocols/protocolNode";
import { advancePosition, type ProtocolPosition } from "../../src/protocols/protocolPosition";
import { getNode } from "../../src/protocols/protocols";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { EntranceView } from "../ui/EntranceView";
import { Grid } from "../ui/Grid";
import { isEmergencyAnswer } from "./answerStyles";
import { OptionCard } from "./OptionCard";
import { StepContent } from "./StepContent";
import { StepExtras } from "./StepExtras";

interface Props {
  position: ProtocolPosition;
  onMove: (position: ProtocolPosition) => void;
}

export function StepView({ position, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const node = getNode(position.nodeId);
  const { question }: StepText = t(`steps.${node.id}`, { returnObjects: true });
  const hasStrips = node.stripId !== undefined || node.options.some((option) => option.stripId);

  function selectOption({ nextId, answerId }: NodeOption): void {
    onMove(advancePosition(position, nextId, answerId));
  }

  return (
    <EntranceView style={styles.step}>
      {node.kind === "question" ? (
        <>
          <View style={styles.inset}>
            <StepContent position={position} />
          </View>
          {node.options.map((option) => (
            <OptionCard
              key={option.answerId}
              option={option}
              onPress={() => selectOption(option)}
            />
          ))}
        </>
      ) : (
        <>
          <Card>
            <StepContent position={position} />
          </Card>
          {question !== undefined && (
            <AppText variant="heading" role="heading" style={styles.question}>
              {question}
            </AppText>
          )}
          <Grid columnCount={2}>
            {node.options.map((option) => (
              <Button
                key={option.answerId}
                label={t(`answers.${option.answerId}.label`)}
                tone={isEmergencyAnswer(option.answerId) ? "danger" : "primary"}
                size="medium"
                guardMs={TOGGLE_GUARD_MS}
                style={styles.answer}
                onPress={() => selectOption(option)}
              />
            ))}
          </Grid>
        </>
      )}
      {hasStrips && (
        <AppText variant="caption" tone="neutral" align="center">
          {t("protocols.schematic")}
        </AppText>
      )}
      <View style={styles.extras}>
        <StepExtras
          node={node}
          onOpenStep={(nodeId) => onMove(advancePosition(position, nodeId, null))}
        />
      </View>
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: 10 },
  inset: { padding: SPACING.xs },
  question: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  answer: { flexGrow: 1 },
  extras: { marginTop: "auto", paddingTop: SPACING.md },
});
