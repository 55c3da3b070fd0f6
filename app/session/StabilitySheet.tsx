import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLogStability } from "../../components/protocols/useLogStability";
import { AppText } from "../../components/ui/AppText";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { BulletList } from "../../components/ui/BulletList";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Grid } from "../../components/ui/Grid";
import { useAppSelector } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";

export function StabilitySheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logStability = useLogStability();
  const { rhythm } = useAppSelector(selectPatient);

  function chooseStability(stability: "stable" | "unstable"): void {
    if (!navigation.isFocused()) return;
    navigation.goBack();
    logStability(stability);
  }

  return (
    <BottomSheet
      title={t("prompts.judgeStability")}
      subtitle={
        rhythm ? t("session.logged", { entry: t(`rhythms.${rhythm.code}.name`) }) : undefined
      }
      footer={
        <Grid columnCount={2}>
          <Button
            label={t("answers.stable.label")}
            caption={t("answers.stable.hint")}
            onPress={() => chooseStability("stable")}
          />
          <Button
            label={t("answers.unstable.label")}
            caption={t("answers.unstable.hint")}
            tone="danger"
            onPress={() => chooseStability("unstable")}
          />
        </Grid>
      }
    >
      <Card>
        <AppText variant="label">{t("steps.tachyStability.title")}</AppText>
        <BulletList items={t("steps.tachyStability.points", { returnObjects: true })} />
      </Card>
    </BottomSheet>
  );
}
