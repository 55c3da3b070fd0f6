import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLogTreatment } from "../../components/session/useLogTreatment";
import { BottomSheet, useCloseSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { ItemLayout } from "../../components/ui/ItemLayout";
import { ListCard } from "../../components/ui/ListCard";
import { MenuItem } from "../../components/ui/MenuItem";
import { TextField } from "../../components/ui/TextField";
import { useDiscardConfirmation } from "../../components/ui/useDiscardConfirmation";
import { getDrugName, getRegimenIdsOfDrug, type RegimenId } from "../../src/drugs/regimens";
import { MAX_DRUG_TEXT_LENGTH } from "../../src/input/limits";
import { parseRequiredText } from "../../src/input/parseInput";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { createDoseData, createUnlistedDoseData } from "../../src/record/sessionEvent";
import { searchDrugs } from "../../src/search/searchDrugs";

const MAX_SUGGESTION_COUNT = 5;

/** Logs a non-standard dose of a listed regimen, or any dose of an unlisted drug. */
export function CustomDoseSheet(): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const logTreatment = useLogTreatment();
  const [drugText, setDrugText] = useState("");
  const [doseText, setDoseText] = useState("");
  const [regimenId, setRegimenId] = useState<RegimenId | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const markDraftSaved = useDiscardConfirmation((drugText + doseText).trim() !== "");

  const drug = parseRequiredText(drugText, MAX_DRUG_TEXT_LENGTH);
  const dose = parseRequiredText(doseText, MAX_DRUG_TEXT_LENGTH);
  const suggestedIds = drug.error
    ? []
    : searchDrugs(drug.value).flatMap(getRegimenIdsOfDrug).slice(0, MAX_SUGGESTION_COUNT);

  function submitDose(): void {
    setIsSubmitted(true);
    if (drug.error || dose.error) return;
    const data = regimenId
      ? createDoseData(regimenId, dose.value)
      : createUnlistedDoseData(drug.value, dose.value);
    markDraftSaved();
    closeSheet(() => logTreatment(data));
  }

  return (
    <BottomSheet
      title={t("sheets.drug.other")}
      subtitle={t("sheets.customDose.subtitle")}
      footer={
        <Button
          label={t("session.prompts.logDose")}
          tone="drug"
          guardMs={LOG_GUARD_MS}
          onPress={submitDose}
        />
      }
    >
      {regimenId ? (
        <ListCard>
          <ItemLayout
            title={getDrugName(regimenId)}
            subtitle={t(`regimens.${regimenId}.indication`)}
            accessory={
              <Button
                label={t("sheets.customDose.changeDrug")}
                variant="tinted"
                size="small"
                onPress={() => setRegimenId(null)}
              />
            }
          />
        </ListCard>
      ) : (
        <TextField
          label={t("sheets.customDose.drugField")}
          value={drugText}
          onChangeText={setDrugText}
          autoCorrect={false}
          error={isSubmitted ? drug.error : null}
        />
      )}
      {!regimenId && suggestedIds.length > 0 && (
        <ListCard>
          {suggestedIds.map((suggestedId) => (
            <MenuItem
              key={suggestedId}
              title={getDrugName(suggestedId)}
              subtitle={t(`regimens.${suggestedId}.indication`)}
              onPress={() => setRegimenId(suggestedId)}
            />
          ))}
        </ListCard>
      )}
      <TextField
        label={t("sheets.customDose.doseField")}
        value={doseText}
        onChangeText={setDoseText}
        autoCapitalize="none"
        autoCorrect={false}
        error={isSubmitted ? dose.error : null}
      />
    </BottomSheet>
  );
}
