import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { DisclaimerContent } from "../../components/onboarding/DisclaimerContent";
import { LanguageChoice } from "../../components/settings/LanguageChoice";
import { Button } from "../../components/ui/Button";
import { useAppDispatch } from "../../src/store/hooks";
import { acceptDisclaimer } from "../../src/store/thunks/permissionThunks";

/** The Disclaimer, as the only screen until it is accepted. */
export function FirstLaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const footer = (
    <>
      <LanguageChoice />
      <Button
        label={t("onboarding.disclaimer.accept")}
        onPress={() => dispatch(acceptDisclaimer())}
      />
    </>
  );
  return (
    <ScreenLayout hasCircles footer={footer}>
      <DisclaimerContent />
    </ScreenLayout>
  );
}
