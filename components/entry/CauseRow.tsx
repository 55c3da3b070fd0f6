import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CAUSE_STATUSES, type CauseId } from "../../src/clinical/reversibleCauses";
import type { PayloadOf } from "../../src/record/eventData";
import { getPatientState } from "../../src/session/timeline";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectAreHintsHidden, selectTimeline } from "../../src/store/selectors/sessionSelectors";
import { logEvent, voidEvents } from "../../src/store/thunks/eventThunks";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { BulletList } from "../ui/BulletList";
import { ChoiceChips } from "../ui/ChoiceChips";
import { Disclosure } from "../ui/Disclosure";
import { ItemLayout } from "../ui/ItemLayout";
import { Column } from "../ui/Stack";

const STATUS_TONES = {
  suspected: "warning",
  treated: "success",
  excluded: "neutral",
  considered: "neutral",
} as const;

/** One reversible cause. Choosing a status logs it, and choosing it again takes that back. */
export function CauseRow({ causeId }: { causeId: CauseId }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const timeline = useAppSelector(selectTimeline);
  const areHintsHidden = useAppSelector(selectAreHintsHidden);
  const currentStatus = getPatientState(timeline).causes[causeId];
  const { name, clue, treatment } = t(`causes.${causeId}`, { returnObjects: true });

  function chooseStatus(status: PayloadOf<"cause">["status"]): void {
    const lastEvent = timeline.findLast(
      (event) => event.type === "cause" && event.payload.causeId === causeId,
    );
    if (lastEvent && status === currentStatus) dispatch(voidEvents([lastEvent.id]));
    else dispatch(logEvent({ type: "cause", payload: { causeId, status } }));
  }

  return (
    <Column style={styles.row}>
      {areHintsHidden ? (
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
      ) : (
        <Disclosure summary={<ItemLayout title={name} subtitle={clue} />}>
          <BulletList items={treatment} variant="detail" />
        </Disclosure>
      )}
      <ChoiceChips
        groupName={name}
        options={CAUSE_STATUSES.map((value) => ({
          value,
          label: t(`sheets.causes.statuses.${value}`),
        }))}
        value={currentStatus}
        tone={currentStatus && STATUS_TONES[currentStatus]}
        onChange={chooseStatus}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
  name: { paddingVertical: SPACING.sm },
});
