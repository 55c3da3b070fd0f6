import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ArrestRhythmOptions } from "../../components/entry/ArrestRhythmOptions";
import { PulseRhythmOptions } from "../../components/entry/PulseRhythmOptions";
import { useSheetEntry } from "../../components/entry/useSheetEntry";
import { useShowPosition } from "../../components/protocols/useProtocolNavigation";
import { BottomSheet, useCloseSheet } from "../../components/ui/BottomSheet";
import { SegmentedChoice } from "../../components/ui/SegmentedChoice";
import type { RhythmCode } from "../../src/clinical/rhythms";
import { getNode } from "../../src/protocols/protocols";
import { findTreatmentNodeId } from "../../src/protocols/pulseCare";
import { getRhythmFacts } from "../../src/session/rhythmFacts";
import { getPatientAt } from "../../src/session/timeline";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectPractice, selectTimeline } from "../../src/store/selectors/sessionSelectors";
import { logEvents, logRhythm } from "../../src/store/thunks/eventThunks";
import type { RouteProps } from "../navigation/routes";

export function RhythmPickerSheet({ navigation, route }: RouteProps<"RhythmPicker">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const { submitChoice, editedEvent } = useSheetEntry(route.params);
  const showPosition = useShowPosition();
  const timeline = useAppSelector(selectTimeline);
  const practice = useAppSelector(selectPractice);
  const { target } = route.params;
  const time = target?.kind === "past" ? target.time : editedEvent;
  const patient = getPatientAt(
    timeline.filter(({ id }) => id !== editedEvent?.id),
    time?.tMs ?? Infinity,
  );
  const [hasPulse, setHasPulse] = useState(patient.phase === "pulse");
  const options = [
    { value: false, label: t("protocols.sections.noPulse") },
    { value: true, label: t("drugs.contexts.pulse") },
  ];

  function chooseRhythm(rhythm: RhythmCode): void {
    const facts = getRhythmFacts(patient, rhythm);
    if (editedEvent) void submitChoice(facts[0]);
    else if (time) closeSheet(() => dispatch(logEvents(facts, time)));
    else if (practice) closeSheet(() => dispatch(logRhythm(rhythm)));
    else if (navigation.isFocused()) logCurrentRhythm(rhythm);
  }

  /** A rhythm with a pulse leads on to its stability, or straight to its shock. */
  function logCurrentRhythm(rhythm: RhythmCode): void {
    dispatch(logRhythm(rhythm));
    const nodeId = findTreatmentNodeId(rhythm, null);
    if (!nodeId) {
      navigation.replace("Stability");
      return;
    }
    navigation.goBack();
    if (getNode(nodeId).shock) showPosition({ nodeId, path: [] });
  }

  return (
    <BottomSheet
      isFullHeight
      scrollResetKey={String(hasPulse)}
      title={t("session.rhythm")}
      subtitle={t("sheets.rhythm.subtitle")}
      toolbar={
        <SegmentedChoice
          testID="rhythm-list"
          options={options}
          value={hasPulse}
          onChange={setHasPulse}
        />
      }
    >
      {hasPulse ? (
        <PulseRhythmOptions onPress={chooseRhythm} />
      ) : (
        <ArrestRhythmOptions onPress={chooseRhythm} />
      )}
    </BottomSheet>
  );
}
