import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DoseOption } from "../../components/entry/DoseOption";
import { InfusionOption } from "../../components/entry/InfusionOption";
import { useSheetEntry } from "../../components/entry/useSheetEntry";
import { AppText } from "../../components/ui/AppText";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { Disclosure } from "../../components/ui/Disclosure";
import { Divider } from "../../components/ui/Divider";
import { ListCard } from "../../components/ui/ListCard";
import { MenuItem } from "../../components/ui/MenuItem";
import { SegmentedChoice } from "../../components/ui/SegmentedChoice";
import { partitionRegimens } from "../../src/session/fittingRegimens";
import { useAppSelector } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import type { RouteProps } from "../navigation/routes";

export function DrugPickerSheet({ navigation, route }: RouteProps<"DrugPicker">): ReactElement {
  const { t } = useTranslation();
  const { submitChoice, openedAtMs } = useSheetEntry(route.params);
  const patient = useAppSelector(selectPatient);
  const [isArrestList, setIsArrestList] = useState(patient.phase !== "pulse");
  const { fittingIds, otherIds } = partitionRegimens(patient, isArrestList);
  const nextParams = { ...route.params, openedAtMs };
  const listOptions = [
    { value: true, label: t("drugs.contexts.arrest") },
    { value: false, label: t("drugs.contexts.pulse") },
  ];

  return (
    <BottomSheet
      isFullHeight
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
    >
      <ListCard>
        {patient.infusions.map(({ id, payload }) => (
          <InfusionOption
            key={id}
            infusion={payload}
            onChange={(dose) => navigation.replace("Amount", { ...nextParams, dose })}
            onStop={submitChoice}
          />
        ))}
        {fittingIds.map((regimenId) => (
          <DoseOption key={regimenId} regimenId={regimenId} onLog={submitChoice} />
        ))}
        <Disclosure summary={<AppText variant="label">{t("sheets.drug.more")}</AppText>}>
          {otherIds.map((regimenId) => (
            <Fragment key={regimenId}>
              <Divider />
              <DoseOption regimenId={regimenId} onLog={submitChoice} />
            </Fragment>
          ))}
        </Disclosure>
        <MenuItem
          title={t("sheets.drug.other")}
          onPress={() => navigation.replace("CustomDose", nextParams)}
        />
      </ListCard>
    </BottomSheet>
  );
}
