import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeAnswer } from "../../src/format/describeStep";
import type { NodeOption } from "../../src/protocols/protocolNode";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { useTheme } from "../../src/ui/appearance";
import { RADII, SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { getAnswerTone } from "./answerStyles";
import { EcgStrip } from "./EcgStrip";

interface Props {
  position: ProtocolPosition;
  option: NodeOption;
  /** For a card of half the width. */
  isCompact?: boolean;
  onPress: () => void;
}

/** One answer to a question, with the rhythm that it describes. */
export function OptionCard({ position, option, isCompact, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const surfaces = useSurfaceStyles();
  const answer = describeAnswer(useAppSelector(selectProtocolPatient), position, option, t);
  const { answerId, stripId } = option;
  const tone = getAnswerTone(answerId);
  return (
    <Touchable style={[surfaces.card, styles.card, isCompact && styles.compact]} onPress={onPress}>
      <Row>
        <Column grows>
          <AppText variant={isCompact ? "label" : "heading"} tone={tone}>
            {answer.label}
          </AppText>
          {answer.hint !== undefined && (
            <AppText variant="footnote" tone="neutral">
              {answer.hint}
            </AppText>
          )}
          {answer.effect !== undefined && (
            <AppText variant="footnote" weight="bold" tone="danger">
              {answer.effect}
            </AppText>
          )}
        </Column>
        {!isCompact && <Icon name="chevron-forward" color={theme.secondaryText} size={18} />}
      </Row>
      {stripId && <EcgStrip stripId={stripId} tone={tone} height={isCompact ? 36 : undefined} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, minHeight: TARGET_SIZES.gloved },
  compact: {
    borderRadius: RADII.tile,
    flexGrow: 1,
    gap: 2,
    justifyContent: "center",
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
  },
});
