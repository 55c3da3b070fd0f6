import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getDrugName, type TimedRegimenId } from "../../src/drugs/regimens";
import { attachUnits } from "../../src/format/attachUnits";
import { describeNextDose } from "../../src/format/describeDose";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectDoseCount } from "../../src/store/selectors/sessionSelectors";
import { dismissReminder } from "../../src/store/thunks/eventThunks";
import { useTheme } from "../../src/ui/appearance";
import { RADII, TARGET_SIZES } from "../../src/ui/tokens";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { LastDoseAge } from "./LastDoseAge";
import { PromptCard } from "./PromptCard";
import { useLogNextDose } from "./useLogTreatment";

interface Props {
  regimenId: TimedRegimenId;
  otherDueCount: number;
}

export function ReminderPrompt({ regimenId, otherDueCount }: Props): ReactElement {
  const { t } = useTranslation();
  const { onSolid } = useTheme().tones.drug;
  const dispatch = useAppDispatch();
  const logNextDose = useLogNextDose();
  const doseCount = useAppSelector((state) => selectDoseCount(state, regimenId));
  const title = t("session.drugDue", { drug: getDrugName(regimenId) });

  return (
    <PromptCard
      tone="drug"
      isUrgent
      title={otherDueCount > 0 ? `${title} +${otherDueCount}` : title}
      message={
        <>
          {attachUnits(describeNextDose(regimenId, doseCount, t))} ·{" "}
          <LastDoseAge regimenId={regimenId} />
        </>
      }
    >
      <Button
        label={t("session.prompts.logDose")}
        tone="drug"
        variant="outlined"
        size="medium"
        style={styles.logDose}
        guardMs={LOG_GUARD_MS}
        onPress={() => logNextDose(regimenId)}
      />
      <Touchable
        aria-label={t("session.prompts.dismiss")}
        guardMs={LOG_GUARD_MS}
        style={[styles.dismiss, { backgroundColor: `${onSolid}33` }]}
        onPress={() => dispatch(dismissReminder(regimenId))}
      >
        <Icon name="close" color={onSolid} size={22} />
      </Touchable>
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  logDose: { paddingHorizontal: 7 },
  dismiss: {
    alignItems: "center",
    borderRadius: RADII.tile,
    height: TARGET_SIZES.gloved,
    justifyContent: "center",
    width: TARGET_SIZES.standard,
  },
});
