import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DoseOption } from "../../components/entry/DoseOption";
import { useSheetEntry } from "../../components/entry/useSheetEntry";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { BulletList } from "../../components/ui/BulletList";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Grid } from "../../components/ui/Grid";
import { ListCard } from "../../components/ui/ListCard";
import { describeLogAction } from "../../src/format/describeEvent";
import type { EventData } from "../../src/record/eventData";
import { createFindingData, createProcedureData } from "../../src/record/eventFactories";
import type { RouteProps } from "../navigation/routes";

/** What a special circumstance asks of the team, with a button to log each action. */
export function CircumstanceSheet({ route }: RouteProps<"Circumstance">): ReactElement {
  const { t } = useTranslation();
  const { submitChoice } = useSheetEntry({});
  const { circumstanceId } = route.params;

  function renderButton(data: EventData, label = describeLogAction(data, t)): ReactElement {
    return (
      <Button label={label} variant="tinted" size="medium" onPress={() => submitChoice(data)} />
    );
  }

  return (
    <BottomSheet
      title={t(`prompts.hints.${circumstanceId}.title`)}
      subtitle={t(`circumstances.${circumstanceId}.name`)}
    >
      {circumstanceId === "localAnestheticToxicity" && (
        <ListCard>
          <DoseOption regimenId="lipidArrest" onLog={submitChoice} />
        </ListCard>
      )}
      <Card>
        <BulletList
          items={t(`circumstances.${circumstanceId}.treatment`, { returnObjects: true })}
          variant="detail"
        />
      </Card>
      {circumstanceId === "deepHypothermia" && (
        <Grid columnCount={2}>
          {renderButton(
            { type: "reminder_dismissed", payload: { reminderId: circumstanceId } },
            t("sheets.circumstance.stillCold"),
          )}
          {renderButton(
            createFindingData(circumstanceId, false),
            t("sheets.circumstance.rewarmed"),
          )}
        </Grid>
      )}
      {circumstanceId === "cardiacSurgery" && renderButton(createProcedureData("resternotomy"))}
      {circumstanceId === "pregnancy" && (
        <>
          {renderButton(createProcedureData("uterineDisplacement"))}
          {renderButton(createProcedureData("delivery"))}
        </>
      )}
    </BottomSheet>
  );
}
