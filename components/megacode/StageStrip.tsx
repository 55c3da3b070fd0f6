import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SCENARIOS } from "../../src/megacode/scenarios";
import { useAppSelector } from "../../src/store/hooks";
import {
  selectRunningGrading,
  selectStageIndex,
} from "../../src/store/selectors/megacodeSelectors";
import { useTheme } from "../../src/ui/appearance";
import { RADII, SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

interface Props {
  /** An audio or storage fault, which takes the stage's line while it lasts. */
  faultText: string | null;
}

/** Marks the Live Session as training, shows the stage and score, and opens the instructor's sheet. */
export function StageStrip({ faultText }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { solid, onSolid } = useTheme().tones[faultText ? "danger" : "neutral"];
  const navigation = useNavigation();
  const scenarioId = useAppSelector((state) => state.activeRecord?.session.scenarioId);
  const stageIndex = useAppSelector(selectStageIndex);
  const total = useAppSelector((state) => selectRunningGrading(state)?.score.total);
  if (!scenarioId) return null;

  return (
    <Touchable
      style={[styles.strip, { backgroundColor: solid }]}
      onPress={() => navigation.navigate("Instructor")}
    >
      <Column grows>
        <AppText variant="detail" weight="bold" color={onSolid}>
          {faultText ??
            t("megacode.stagePosition", {
              stageNumber: stageIndex + 1,
              stageCount: SCENARIOS[scenarioId].stageIds.length,
            })}
        </AppText>
        <AppText variant="caption" color={onSolid}>
          {t("megacode.runningScore", { total })}
        </AppText>
      </Column>
      <Icon name="chevron-forward" color={onSolid} size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: "center",
    borderRadius: RADII.tile,
    flex: 1,
    flexDirection: "row",
    height: TARGET_SIZES.standard,
    paddingLeft: SPACING.md,
    paddingRight: 6,
  },
});
