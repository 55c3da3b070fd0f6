import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { DisclaimerContent } from "../../components/onboarding/DisclaimerContent";
import { TitleBar } from "../../components/ui/TitleBar";

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      hasCircles
      header={<TitleBar overline={t("settings.about")} title={t("onboarding.disclaimer.name")} />}
    >
      <DisclaimerContent />
    </ScreenLayout>
  );
}
