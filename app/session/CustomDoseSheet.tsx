import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { EntryField } from "../../components/ui/EntryField";
import { ListCard } from "../../components/ui/ListCard";
import { MenuItem } from "../../components/ui/MenuItem";
import { useDiscardConfirmation } from "../../components/ui/useDiscardConfirmation";
import { getDrugName, getRegimen, type RegimenId } from "../../src/drugs/regimens";
import { describeRoute } from "../../src/format/describeDose";
import { joinTextParts } from "../../src/format/joinTextParts";
import { MAX_DRUG_TEXT_LENGTH } from "../../src/input/limits";
import { parseRequiredText } from "../../src/input/parseInput";
import type { DoseData } from "../../src/record/eventData";
import { createDoseData, createUnlistedDoseData } from "../../src/record/eventFactories";
import { findDrugByName, searchDrugs } from "../../src/search/searchDrugs";
import { rankRegimensOfDrug } from "../../src/session/fittingRegimens";
import { useAppSelector } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import type { RouteProps } from "../navigation/routes";

/** Chooses the drug for a typed amount: any listed regimen, or a drug outside the table. */
export function CustomDoseSheet({ navigation, route }: RouteProps<"CustomDose">): ReactElement {
  const { t } = useTranslation();
  const patient = useAppSelector(selectPatient);
  const [nameText, setNameText] = useState("");
  const markDraftSaved = useDiscardConfirmation(nameText.trim() !== "");
  const matchingIds = searchDrugs(nameText).flatMap((regimenId) =>
    rankRegimensOfDrug(patient, getRegimen(regimenId).drugId),
  );

  function requestAmount(dose: DoseData): void {
    markDraftSaved();
    navigation.replace("Amount", { ...route.params, dose });
  }

  function chooseRegimen(regimenId: RegimenId): void {
    requestAmount(createDoseData(regimenId, null, patient.accessRoute));
  }

  function submitName(name: string): void {
    const drugId = findDrugByName(name);
    const [regimenId] = drugId ? rankRegimensOfDrug(patient, drugId) : [];
    if (regimenId) chooseRegimen(regimenId);
    else requestAmount(createUnlistedDoseData(name));
  }

  return (
    <BottomSheet
      isFullHeight
      title={t("sheets.drug.other")}
      subtitle={t("sheets.customDose.subtitle")}
    >
      <EntryField
        label={t("sheets.customDose.drugField")}
        submitLabel={t("common.next")}
        autoCorrect={false}
        text={nameText}
        onChangeText={setNameText}
        parseText={(text) => parseRequiredText(text, MAX_DRUG_TEXT_LENGTH)}
        onSubmit={submitName}
      />
      {matchingIds.length > 0 && (
        <ListCard>
          {matchingIds.map((regimenId) => (
            <MenuItem
              key={regimenId}
              title={getDrugName(regimenId)}
              subtitle={joinTextParts([
                t(`regimens.${regimenId}.indication`),
                describeRoute(regimenId, t),
              ])}
              onPress={() => chooseRegimen(regimenId)}
            />
          ))}
        </ListCard>
      )}
    </BottomSheet>
  );
}
