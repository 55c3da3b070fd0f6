import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DoseOption } from "../../components/session/DoseOption";
import { useLogNextDose } from "../../components/session/useLogTreatment";
import { BottomSheet, useCloseSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { ListCard } from "../../components/ui/ListCard";
import { SegmentedChoice } from "../../components/ui/SegmentedChoice";
import { isArrestRegimen, REGIMEN_IDS } from "../../src/drugs/regimens";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { useAppSelector } from "../../src/store/hooks";
import { selectPhase } from "../../src/store/selectors/sessionSelectors";
import type { RouteProps } from "../navigation/routes";

export function DrugPickerSheet({ navigation }: RouteProps<"DrugPicker">): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const logNextDose = useLogNextDose();
  const hasPulse = useAppSelector(selectPhase) === "pulse";
  const [isArrestList, setIsArrestList] = useState(!hasPulse);
  const listOptions = [
    { value: true, label: t("drugs.contexts.arrest") },
    { value: false, label: t("drugs.contexts.pulse") },
  ];

  return (
    <BottomSheet
      title={t("sheets.drug.title")}
      subtitle={t("sheets.drug.subtitle")}
      toolbar={
        <SegmentedChoice
          testID="drug-list"
          options={listOptions}
          value={isArrestList}
          onChange={setIsArrestList}
        />
      }
      footer={
        <Button
          label={t("sheets.drug.other")}
          tone="neutral"
          variant="outlined"
          size="small"
          guardMs={LOG_GUARD_MS}
          onPress={() => navigation.replace("CustomDose")}
        />
      }
    >
      <ListCard>
        {REGIMEN_IDS.filter((regimenId) => isArrestRegimen(regimenId) === isArrestList).map(
          (regimenId) => (
            <DoseOption
              key={regimenId}
              regimenId={regimenId}
              onPress={() => closeSheet(() => logNextDose(regimenId))}
            />
          ),
        )}
      </ListCard>
    </BottomSheet>
  );
}
