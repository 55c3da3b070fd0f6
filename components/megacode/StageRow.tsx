import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getUnjudgedItems } from "../../src/megacode/scoring";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectStageItems } from "../../src/store/selectors/megacodeSelectors";
import { selectActionPrompt, selectIsIdle } from "../../src/store/selectors/sessionSelectors";
import { enterStage } from "../../src/store/thunks/megacodeThunks";
import { useTheme } from "../../src/ui/appearance";
import { RADII, TARGET_SIZES } from "../../src/ui/tokens";
import { ActionRow } from "../live/ActionRow";
import { DrugRow } from "../live/DrugRow";
import { PromptButton } from "../live/PromptButton";
import { PromptCard } from "../live/PromptCard";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { useStage } from "./useStage";

/** Takes the action row's place in a Megacode, so Next is always one tap away. */
export function StageRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { stageIndex, stageCount, stageId, nextStageId } = useStage();
  const unjudgedCount = useAppSelector((state) => getUnjudgedItems(selectStageItems(state)).length);
  const { onSolid } = useTheme().tones.neutral;

  return (
    <PromptCard
      tone="neutral"
      variant="solid"
      title={t(`scenarios.stages.${stageId}.short`)}
      message={t("megacode.stageSummary", {
        stageNumber: stageIndex + 1,
        stageCount,
        unjudgedCount,
      })}
      onPress={() => navigation.navigate("Instructor")}
    >
      <Touchable
        aria-label={t("monitor.show")}
        style={[styles.monitor, { backgroundColor: `${onSolid}26` }]}
        onPress={() => navigation.navigate("Monitor")}
      >
        <Icon name="tv-outline" color={onSolid} size={22} />
      </Touchable>
      {nextStageId ? (
        <PromptButton
          label={t("common.next")}
          caption={t(`scenarios.stages.${nextStageId}.short`)}
          style={styles.next}
          onPress={() => dispatch(enterStage(stageIndex + 1))}
        />
      ) : (
        <PromptButton
          label={t("megacode.finish")}
          variant="white"
          style={styles.next}
          onPress={() => navigation.navigate("EndTraining")}
        />
      )}
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  monitor: {
    alignItems: "center",
    borderRadius: RADII.tile - 2,
    justifyContent: "center",
    minHeight: TARGET_SIZES.standard,
    width: 50,
  },
  next: { minWidth: 96, paddingHorizontal: 6 },
});

/** Under the stage: the one-tap rhythms and shock while they apply, and otherwise the drugs. */
export function ExaminerPromptRow(): ReactElement {
  const hasAction = useAppSelector(
    (state) =>
      selectIsIdle(state) || ["pickRhythm", "shock"].includes(selectActionPrompt(state).kind),
  );
  return hasAction ? <ActionRow /> : <DrugRow />;
}
