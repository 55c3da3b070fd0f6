import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { LocatedNode } from "../../src/protocols/protocols";
import { createStylesHook } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import type { IconName } from "../ui/Icon";
import { IconBadge } from "../ui/IconBadge";
import { Column } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { getAnswerTone } from "./answerStyles";

interface Props {
  node: LocatedNode;
  isCurrent: boolean;
  onPress: () => void;
}

/** One step of the overview, with the step that each of its answers leads to. */
export function OverviewStep({ node, isCurrent, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable style={styles.step} onPress={onPress}>
      <Column align="center" gap="xs">
        <IconBadge {...getNodeStyle(node)} size={30} />
        <View style={styles.connector} />
      </Column>
      <Column grows gap="xs" align="flex-start" style={styles.text}>
        <AppText variant="label">{t(`steps.${node.id}.title`)}</AppText>
        {isCurrent && <Badge label={t("protocols.currentStep")} tone="success" icon="location" />}
        {node.options.map(({ answerId, nextId }) => (
          <AppText key={answerId} variant="footnote" tone="neutral">
            <AppText variant="footnote" weight="bold" tone={getAnswerTone(answerId) ?? "primary"}>
              {t(`answers.${answerId}.label`)}
            </AppText>
            {` → ${t(`steps.${nextId}.title`)}`}
          </AppText>
        ))}
      </Column>
    </Touchable>
  );
}

function getNodeStyle(node: LocatedNode): { icon: IconName; tone: Tone } {
  if (node.kind === "question") return { icon: "help", tone: "primary" };
  if (node.shock) return { icon: "flash", tone: "warning" };
  return node.regimenIds
    ? { icon: "needle", tone: "drug" }
    : { icon: "arrow-forward", tone: "neutral" };
}

const useStyles = createStylesHook(({ theme }) => ({
  step: { flexDirection: "row", gap: SPACING.md, minHeight: TARGET_SIZES.standard },
  connector: { backgroundColor: theme.border, borderRadius: 1, flex: 1, width: 2 },
  text: { paddingTop: 5 },
}));
