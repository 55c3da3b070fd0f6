import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStudentForm } from "../../components/megacode/useStudentForm";
import { AppText } from "../../components/ui/AppText";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { Card } from "../../components/ui/Card";
import type { RouteProps } from "../navigation/routes";

export function NextStudentSheet({ route }: RouteProps<"NextStudent">): ReactElement {
  const { t } = useTranslation();
  const { scenarioId } = route.params;
  const { labelField, startButton } = useStudentForm(scenarioId);
  return (
    <BottomSheet
      title={t("megacode.nextStudent")}
      subtitle={t(`scenarios.cases.${scenarioId}.title`)}
      footer={startButton}
    >
      {labelField}
      <Card>
        <AppText variant="detail">{t(`scenarios.cases.${scenarioId}.story`)}</AppText>
      </Card>
    </BottomSheet>
  );
}
