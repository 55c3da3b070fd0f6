import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NO_VALUE } from "../../src/format/formatDuration";
import type { LoggedRhythm, PatientState } from "../../src/session/patient/patientState";
import { useAppSelector } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import { formatDuration } from "../../src/time/formatTime";
import { getRhythmTone } from "../session/eventStyles";
import { useAgeMs } from "../session/useAgeMs";
import { EventTile } from "./EventTile";
import { TileFigure } from "./TileFigure";

export function RhythmTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rhythm, stability } = useAppSelector(selectPatient);

  return (
    <EventTile
      icon="pulse"
      tone={rhythm ? getRhythmTone(rhythm.code) : "primary"}
      label={t("session.rhythm")}
      onPress={() => navigation.navigate("RhythmPicker", {})}
    >
      {rhythm ? (
        <RhythmFigure rhythm={rhythm} stability={stability} />
      ) : (
        <TileFigure value={NO_VALUE} tone="neutral" caption={t("session.tapToSet")} />
      )}
    </EventTile>
  );
}

function RhythmFigure({
  rhythm,
  stability,
}: Pick<PatientState, "stability"> & { rhythm: LoggedRhythm }): ReactElement {
  const { t } = useTranslation();
  const age = t("session.timerAge", { duration: formatDuration(useAgeMs(rhythm.tMs)) });
  return (
    <TileFigure
      value={t(`rhythms.${rhythm.code}.short`)}
      tone={getRhythmTone(rhythm.code)}
      caption={stability ? t(`findings.observations.${stability}`) : age}
    />
  );
}
