import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SPACING } from "../../src/ui/tokens";
import { useLiveLayout } from "../live/useLiveLayout";
import { useCloseSheet } from "../ui/BottomSheet";
import { Button } from "../ui/Button";

/** Covers the whole of the CPR button, so a tap aimed at that is harmless. */
export function KeepOpenButton(): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { getRowHeight } = useLiveLayout();

  return (
    <Button
      label={t("end.keepOpen")}
      variant="tinted"
      style={{ height: getRowHeight("cpr") + getRowHeight("lastEvent") - SPACING.md }}
      onPress={() => closeSheet()}
    />
  );
}
