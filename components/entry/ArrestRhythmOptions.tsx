import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RhythmCode } from "../../src/clinical/rhythms";
import { useAppSelector } from "../../src/store/hooks";
import { selectPhase } from "../../src/store/selectors/sessionSelectors";
import { Grid } from "../ui/Grid";
import { SectionLabel } from "../ui/SectionLabel";
import { RhythmOption } from "./RhythmOption";

export function ArrestRhythmOptions({
  onPress,
}: {
  onPress: (rhythm: RhythmCode) => void;
}): ReactElement {
  const { t } = useTranslation();
  const hasPulse = useAppSelector(selectPhase) === "pulse";

  return (
    <>
      <SectionLabel>{t("rhythms.shockable.name")}</SectionLabel>
      <Grid columnCount={3}>
        <RhythmOption rhythm="vf" stripId="vf" onPress={onPress} />
        <RhythmOption
          rhythm="pvt"
          stripId="monomorphicVt"
          label={t("rhythms.pvt.short")}
          onPress={onPress}
        />
        <RhythmOption
          rhythm="torsades"
          stripId="torsades"
          label={t("sheets.rhythm.labels.torsadesWithPulse")}
          onPress={onPress}
        />
      </Grid>
      <SectionLabel>{t("rhythms.nonShockable.name")}</SectionLabel>
      <Grid columnCount={2}>
        <RhythmOption rhythm="pea" stripId="pea" label={t("sheets.rhythm.pea")} onPress={onPress} />
        <RhythmOption rhythm="asystole" stripId="asystole" onPress={onPress} />
      </Grid>
      {!hasPulse && (
        <RhythmOption
          rhythm="organized"
          stripId="sinus"
          label={t("sheets.rhythm.organized")}
          onPress={onPress}
        />
      )}
    </>
  );
}
