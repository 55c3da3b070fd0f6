import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { getNode } from "../../src/protocols/protocols";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { AppText } from "../ui/AppText";
import { Grid } from "../ui/Grid";
import { Column } from "../ui/Stack";
import { OptionCard } from "./OptionCard";
import { useAnswerStep } from "./useProtocolNavigation";

/** Under this window height, in points, answers sit side by side so that all are in view. */
const MIN_STACKED_HEIGHT = 760;
const MAX_STACKED_OPTION_COUNT = 3;

export function QuestionOptions({ position }: { position: ProtocolPosition }): ReactElement {
  const { t } = useTranslation();
  const answerStep = useAnswerStep();
  const { height } = useWindowDimensions();
  const { options } = getNode(position.nodeId);
  const isCompact = height < MIN_STACKED_HEIGHT || options.length > MAX_STACKED_OPTION_COUNT;

  return (
    <Column gap="xs">
      <Grid columnCount={isCompact ? 2 : 1}>
        {options.map((option) => (
          <OptionCard
            key={option.answerId}
            position={position}
            option={option}
            isCompact={isCompact}
            onPress={() => answerStep(position, option)}
          />
        ))}
      </Grid>
      {options.some(({ stripId }) => stripId) && (
        <AppText variant="caption" tone="neutral" align="center">
          {t("protocols.schematic")}
        </AppText>
      )}
    </Column>
  );
}
