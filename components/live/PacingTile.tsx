import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import { EventTile } from "./EventTile";
import { TileFigure } from "./TileFigure";

/** Takes the place of the Epinephrine tile while there is a pulse. It only opens a sheet. */
export function PacingTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pacing } = useAppSelector(selectPatient);
  const capture = pacing?.capture;
  const tone = capture ? CAPTURE_TONES[capture] : "primary";
  const label =
    pacing?.currentMa == null
      ? t("session.pacing")
      : `${t("session.pacing")} ${pacing.currentMa} mA`;

  return (
    <EventTile
      icon={pacing ? undefined : "hardware-chip-outline"}
      tone={tone}
      label={label}
      onPress={() => navigation.navigate("Pacing", {})}
    >
      <TileFigure
        value={pacing ? String(pacing.rateBpm ?? t("session.pacingOn")) : t("session.pacingOff")}
        unit={pacing?.rateBpm ? "/min" : undefined}
        tone={pacing ? tone : "neutral"}
        caption={capture ? t(`session.captures.${capture}`) : t("session.tapToSet")}
      />
    </EventTile>
  );
}

const CAPTURE_TONES = {
  none: "danger",
  electricalOnly: "danger",
  electrical: "warning",
  mechanical: "success",
} as const;
