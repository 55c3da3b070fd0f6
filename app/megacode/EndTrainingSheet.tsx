import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KeepOpenButton } from "../../components/session/KeepOpenButton";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectMegacodeSession } from "../../src/store/selectors/megacodeSelectors";
import { endTraining } from "../../src/store/thunks/megacodeThunks";
import type { RouteProps } from "../navigation/routes";

/** A training run takes its outcome from its record. */
export function EndTrainingSheet({ navigation }: RouteProps<"EndTraining">): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectMegacodeSession);
  if (!session) return null;

  const finishRun = (): void => {
    navigation.popToTop();
    navigation.navigate("MegacodeScore", { sessionId: session.id });
    dispatch(endTraining());
  };

  return (
    <BottomSheet
      title={t("megacode.endTitle")}
      subtitle={t(`scenarios.cases.${session.scenarioId}.title`)}
      footer={<KeepOpenButton />}
    >
      <Button label={t("megacode.endAndScore")} onPress={finishRun} />
    </BottomSheet>
  );
}
