import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createProcedureData } from "../../src/record/eventFactories";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectIsCaseOver } from "../../src/store/selectors/practiceSelectors";
import { logEvent } from "../../src/store/thunks/eventThunks";
import { checkPulse, skipAhead } from "../../src/store/thunks/practiceThunks";
import { SPACING } from "../../src/ui/tokens";
import { useFinishTraining } from "../megacode/useFinishTraining";
import { TimedRegion } from "../session/TimedRegion";
import { Button } from "../ui/Button";
import { Grid } from "../ui/Grid";

export function PracticeControls(): ReactElement {
  const isOver = useAppSelector(selectIsCaseOver);

  return (
    <View>
      <TimedRegion selectActionKey={selectIsCaseOver}>
        {isOver ? <DebriefButton /> : <CaseButtons />}
      </TimedRegion>
    </View>
  );
}

function CaseButtons(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const button = { variant: "tinted", size: "medium", style: styles.button } as const;

  return (
    <Grid columnCount={3}>
      <Button {...button} label={t("practice.checkPulse")} onPress={() => dispatch(checkPulse())} />
      <Button
        {...button}
        label={t("practice.askForClues")}
        onPress={() => dispatch(logEvent(createProcedureData("clueRequest")))}
      />
      <Button {...button} label={t("practice.skipAhead")} onPress={() => dispatch(skipAhead())} />
    </Grid>
  );
}

function DebriefButton(): ReactElement {
  const { t } = useTranslation();
  const finishTraining = useFinishTraining();
  return (
    <Button label={t("practice.seeDebrief")} icon="school" size="medium" onPress={finishTraining} />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.xs } });
