import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatEnergy } from "../../src/format/describeEvent";
import { NO_VALUE } from "../../src/format/formatDuration";
import { useAppSelector } from "../../src/store/hooks";
import { selectAreHintsHidden, selectPatient } from "../../src/store/selectors/sessionSelectors";
import { EventTile } from "./EventTile";
import { TileFigure } from "./TileFigure";

/** Counts the defibrillations or, with a pulse, the shocks given with one. */
export function ShockTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phase, defibrillations, cardioversions } = useAppSelector(selectPatient);
  const shocks = phase === "pulse" || phase === "unknown" ? cardioversions : defibrillations;
  // As on a defibrillator, a practicing student has to turn SYNC on.
  const isSynchronized = useAppSelector(selectAreHintsHidden) ? false : undefined;
  const lastShock = shocks.at(-1)?.payload;

  function describeLastShock(): string {
    if (!lastShock) return t("session.noneYet");
    if (lastShock.energyJoules === null) return t("session.noEnergy");
    return t(lastShock.isSynchronized ? "session.lastSynchronizedEnergy" : "session.lastEnergy", {
      energy: formatEnergy(lastShock.energyJoules),
    });
  }

  return (
    <EventTile
      icon="flash"
      tone="warning"
      label={t("session.shock")}
      onPress={() => navigation.navigate("ShockPicker", { isSynchronized })}
    >
      <TileFigure
        value={lastShock ? `×${shocks.length}` : NO_VALUE}
        tone="warning"
        caption={describeLastShock()}
      />
    </EventTile>
  );
}
