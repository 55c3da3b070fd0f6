import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, useCloseSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { ChoiceChips } from "../../components/ui/ChoiceChips";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { type ArrestDetails, LOCATION_IDS } from "../../src/record/sessionRecord";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { arrestDetailsChanged } from "../../src/store/slices/activeRecordSlice";

/** Each choice is saved at once. Choosing it again takes it back. */
export function ArrestDetailsSheet(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const details = useAppSelector((state) => state.activeRecord?.session.details);

  function renderChoice<Key extends keyof ArrestDetails>(
    key: Key,
    options: { value: ArrestDetails[Key]; label: string }[],
  ): ReactElement {
    const value = details?.[key];
    return (
      <ChoiceChips
        options={options}
        value={value}
        onChange={(choice) =>
          dispatch(arrestDetailsChanged({ [key]: choice === value ? undefined : choice }))
        }
      />
    );
  }

  const locations = LOCATION_IDS.map((value) => ({
    value,
    label: t(`end.details.locations.${value}`),
  }));

  return (
    <BottomSheet
      title={t("end.details.title")}
      subtitle={t("end.details.optional")}
      footer={<Button label={t("common.done")} onPress={() => closeSheet()} />}
    >
      {renderChoice("isWitnessed", [
        { value: true, label: t("end.details.witnessed") },
        { value: false, label: t("end.details.unwitnessed") },
      ])}
      {renderChoice("isMonitored", [
        { value: true, label: t("end.details.monitored") },
        { value: false, label: t("end.details.unmonitored") },
      ])}
      <SectionLabel>{t("end.details.location")}</SectionLabel>
      {renderChoice("locationId", locations.slice(0, 3))}
      {renderChoice("locationId", locations.slice(3))}
    </BottomSheet>
  );
}
