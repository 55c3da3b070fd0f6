import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { InlineValueEditor } from "../../components/entry/InlineValueEditor";
import { TimeStepper } from "../../components/entry/TimeStepper";
import { getValueEditor } from "../../components/entry/valueEditors";
import { TimelineRow } from "../../components/session/TimelineRow";
import { useAgeMs } from "../../components/session/useAgeMs";
import { BottomSheet, useCloseSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { CheckItem } from "../../components/ui/CheckItem";
import { Grid } from "../../components/ui/Grid";
import { ListCell } from "../../components/ui/ListCell";
import { useDiscardConfirmation } from "../../components/ui/useDiscardConfirmation";
import { describeEvent } from "../../src/format/describeEvent";
import { getLocalTimestamp } from "../../src/format/formatSessionTime";
import type { EventData } from "../../src/record/eventData";
import {
  type EventChange,
  type EventTime,
  isLive,
  UNKNOWN_TIME,
} from "../../src/record/sessionEvent";
import type { Session } from "../../src/record/sessionRecord";
import { clampTimeMs, getMoveRange } from "../../src/record/timeLimits";
import type { EventRow } from "../../src/session/eventRows";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectCorrectedEvents, selectEventRows } from "../../src/store/selectors/sessionSelectors";
import { correctEvent } from "../../src/store/thunks/eventThunks";
import { SPACING } from "../../src/ui/tokens";
import type { RouteProps } from "../navigation/routes";

/** Corrects one entry's value and time, or voids or restores it. */
export function CorrectionSheet({ route }: RouteProps<"Correction">): ReactElement | null {
  const session = useAppSelector((state) => state.activeRecord?.session);
  const row = useAppSelector(selectEventRows).find(
    ({ event }) => event.id === route.params.eventId,
  );
  return session && row ? <CorrectionForm session={session} row={row} /> : null;
}

function CorrectionForm({ session, row }: { session: Session; row: EventRow }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const { event } = row;
  const { original } = event;
  const range = getMoveRange(
    useAppSelector(selectCorrectedEvents),
    event,
    Math.max(useAgeMs(0), event.tMs),
  );
  const [data, setData] = useState<EventData>(event);
  const [time, setTime] = useState<EventTime>(event);

  const changes: EventChange[] = [];
  if (describeEvent(data, t) !== describeEvent(event, t)) changes.push({ kind: "replace", data });
  if (time.tMs !== event.tMs || time.timing !== event.timing) changes.push({ kind: "move", time });
  const markDraftSaved = useDiscardConfirmation(changes.length > 0);
  const valueEditor = getValueEditor(event);

  function saveChanges(...savedChanges: EventChange[]): void {
    if (dispatch(correctEvent(event.id, ...savedChanges))) markDraftSaved();
  }

  function saveAndOpen(routeName: string, params: object): void {
    saveChanges(...changes);
    navigation.dispatch(StackActions.replace(routeName, params));
  }

  const footer = event.isVoided ? (
    <Button
      label={t("sheets.correction.restore")}
      onPress={() => closeSheet(() => saveChanges({ kind: "restore" }))}
    />
  ) : (
    <Grid columnCount={2}>
      <Button
        label={t("events.enteredInError")}
        tone="danger"
        variant="outlined"
        size="medium"
        onPress={() => closeSheet(() => saveChanges({ kind: "void" }))}
      />
      <Button
        label={t("common.save")}
        style={{ flexGrow: 1 }}
        size="medium"
        onPress={() => closeSheet(() => saveChanges(...changes))}
      />
    </Grid>
  );

  return (
    <BottomSheet
      mayCoverTimer
      title={t("sheets.correction.title")}
      subtitle={t("sheets.correction.enteredAt", {
        time: getLocalTimestamp(session, event.enteredAtMs).time,
      })}
      footer={footer}
    >
      <ListCell index={0} cellCount={1}>
        <TimelineRow row={row} />
      </ListCell>
      {!event.isVoided && (
        <>
          <InlineValueEditor
            data={data}
            onChange={setData}
            onOpenEditor={valueEditor && (() => saveAndOpen(...valueEditor))}
            onChangeDrug={() =>
              saveAndOpen("DrugPicker", { target: { kind: "replace", eventId: event.id } })
            }
          />
          <Card style={styles.timeCard}>
            {time.timing !== "untimed" && (
              <TimeStepper
                tMs={time.tMs}
                range={range}
                eventId={event.id}
                onChange={(tMs) => setTime({ tMs, timing: time.timing })}
              />
            )}
            {isLive(event) ? (
              <Button
                label={t("sheets.correction.resetTime")}
                variant="plain"
                size="small"
                disabled={time.tMs === original.tMs}
                onPress={() => setTime({ tMs: clampTimeMs(original.tMs, range), timing: "live" })}
              />
            ) : (
              <CheckItem
                title={t("lateStart.timeUnknown")}
                isChecked={time.timing === "untimed"}
                onPress={() =>
                  setTime(
                    time.timing === "untimed"
                      ? { tMs: range.maxMs, timing: "reported" }
                      : UNKNOWN_TIME,
                  )
                }
              />
            )}
          </Card>
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  timeCard: { gap: 0, paddingBottom: 0, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
