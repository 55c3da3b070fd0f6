import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFinishTraining } from "../../components/megacode/useFinishTraining";
import { KeepOpenButton } from "../../components/session/KeepOpenButton";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { useAppSelector } from "../../src/store/hooks";
import { selectMegacodeSession } from "../../src/store/selectors/megacodeSelectors";

/** A training run takes its outcome from its record. */
export function EndTrainingSheet(): ReactElement | null {
  const { t } = useTranslation();
  const finishTraining = useFinishTraining();
  const session = useAppSelector(selectMegacodeSession);
  if (!session) return null;

  return (
    <BottomSheet
      title={t("megacode.endTitle")}
      subtitle={t(`scenarios.cases.${session.scenarioId}.title`)}
      footer={<KeepOpenButton />}
    >
      <Button
        label={t(session.practice ? "practice.endAndDebrief" : "megacode.endAndScore")}
        onPress={finishTraining}
      />
    </BottomSheet>
  );
}
