import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SCENARIO_IDS, type ScenarioId } from "../../src/record/megacodeRecord";
import { Button } from "../ui/Button";
import { Grid } from "../ui/Grid";
import { useStartPractice } from "./useStartPractice";

interface Props {
  scenarioId: ScenarioId;
  isCoached: boolean;
}

export function RetryButtons({ scenarioId, isCoached }: Props): ReactElement {
  const { t } = useTranslation();
  const startPractice = useStartPractice();

  return (
    <Grid columnCount={2}>
      <Button
        label={t("practice.tryAgain")}
        tone="neutral"
        variant="outlined"
        onPress={() => startPractice([scenarioId], isCoached)}
      />
      <Button
        label={t("practice.nextCase")}
        onPress={() =>
          startPractice(
            SCENARIO_IDS.filter((id) => id !== scenarioId),
            isCoached,
          )
        }
      />
    </Grid>
  );
}
