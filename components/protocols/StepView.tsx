import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getNode } from "../../src/protocols/protocols";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { EntranceView } from "../ui/EntranceView";
import { ActionAnswers } from "./ActionAnswers";
import { OptionCard } from "./OptionCard";
import { StepContent } from "./StepContent";
import { StepLinks } from "./StepLinks";
import { useAnswerStep } from "./useProtocolNavigation";

interface Props {
  position: ProtocolPosition;
  onMove: (position: ProtocolPosition) => void;
}

export function StepView({ position, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const answerStep = useAnswerStep();
  const node = getNode(position.nodeId);
  const hasStrips = node.stripId !== undefined || node.options.some((option) => option.stripId);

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
              position={position}
              option={option}
              onPress={() => answerStep(position, option)}
            />
          ))}
        </>
      ) : (
        <>
          <Card>
            <StepContent position={position} />
          </Card>
          <ActionAnswers position={position} onMove={onMove} />
        </>
      )}
      {hasStrips && (
        <AppText variant="caption" tone="neutral" align="center">
          {t("protocols.schematic")}
        </AppText>
      )}
      <View style={styles.extras}>
        <StepLinks position={position} onMove={onMove} />
      </View>
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: 10 },
  inset: { padding: SPACING.xs },
  extras: { marginTop: "auto", paddingTop: SPACING.md },
});
