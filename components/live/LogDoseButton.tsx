import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getDrugName, getNextDoseText, type RegimenId } from "../../src/drugs/regimens";
import { useAppSelector } from "../../src/store/hooks";
import { selectDoseCount } from "../../src/store/selectors/sessionSelectors";
import { useLogNextDose } from "../entry/useLogNextDose";
import { PromptButton } from "./PromptButton";

/** Logs a due dose, from the drug row or the session bar. */
export function LogDoseButton({ regimenId }: { regimenId: RegimenId }): ReactElement {
  const { t } = useTranslation();
  const logNextDose = useLogNextDose();
  const doseText = useAppSelector((state) =>
    getNextDoseText(regimenId, selectDoseCount(state, regimenId)),
  );

  return (
    <PromptButton
      label={t("prompts.logDose")}
      aria-label={`${t("prompts.logDose")}, ${getDrugName(regimenId)} ${doseText}`}
      tone="drug"
      variant="white"
      style={styles.button}
      onPress={() => logNextDose(regimenId)}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 7 } });
