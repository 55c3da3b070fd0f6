import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedChoice } from "../ui/SegmentedChoice";

interface Props {
  isSynchronized: boolean;
  onChange: (isSynchronized: boolean) => void;
}

export function ShockKindChoice({ isSynchronized, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: false, label: t("sheets.shock.defibrillation") },
    { value: true, label: t("sheets.shock.synchronized") },
  ];
  return (
    <SegmentedChoice
      testID="shock-kind"
      options={options}
      value={isSynchronized}
      onChange={onChange}
    />
  );
}
