import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import { getDrugName, getNextDoseText, type RemindedRegimenId } from "../../src/drugs/regimens";
import {
  describeRepeatCondition,
  describeRoute,
  getUnusualLastAmount,
} from "../../src/format/describeDose";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectReminder } from "../../src/store/selectors/sessionSelectors";
import { dismissReminder } from "../../src/store/thunks/eventThunks";
import { useTheme } from "../../src/ui/appearance";
import { LastDoseAge } from "../session/LastDoseAge";
import { AppText } from "../ui/AppText";
import { LogDoseButton } from "./LogDoseButton";
import { PromptCard } from "./PromptCard";

interface Props {
  regimenId: RemindedRegimenId;
  /** Present while several doses are due. Tapping the text shows the next. */
  pager?: { number: number; count: number; onNext: () => void };
}

export function DueDosePrompt({ regimenId, pager }: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { onSolid } = useTheme().tones.drug;
  const reminder = useAppSelector((state) => selectReminder(state, regimenId), shallowEqual);
  if (!reminder) return null;

  const message = (
    <>
      {pager && (
        <AppText variant="caption" weight="bold" color={onSolid} style={styles.pager}>
          {t("prompts.duePosition", { number: pager.number, dueCount: pager.count })}
        </AppText>
      )}
      {pager && " · "}
      {describeRepeatCondition(reminder, t) ?? t("session.due")}
      {" · "}
      {reminder.lastDose ? (
        <LastDoseAge dose={reminder.lastDose} amount={getUnusualLastAmount(reminder)} />
      ) : (
        describeRoute(regimenId, t)
      )}
    </>
  );

  return (
    <PromptCard
      tone="drug"
      variant="solid"
      title={`${getDrugName(regimenId)} ${getNextDoseText(regimenId, reminder.doseCount)}`}
      message={message}
      onPress={pager?.onNext}
      onDismiss={() => dispatch(dismissReminder(regimenId))}
    >
      <LogDoseButton regimenId={regimenId} />
    </PromptCard>
  );
}

const styles = StyleSheet.create({ pager: { textDecorationLine: "underline" } });
