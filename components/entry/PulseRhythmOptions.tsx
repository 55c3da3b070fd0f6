import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { RhythmCode } from "../../src/clinical/rhythms";
import type { StripId } from "../../src/ecg/strips";
import { Button } from "../ui/Button";
import { Grid } from "../ui/Grid";
import { SectionLabel } from "../ui/SectionLabel";
import { Column } from "../ui/Stack";
import { RhythmOption } from "./RhythmOption";

const FAST_STRIPS = {
  svt: "svt",
  atrialFibrillation: "atrialFibrillation",
  atrialFlutter: "atrialFlutter",
  monomorphicVt: "monomorphicVt",
  polymorphicVt: "polymorphicVt",
  sinusTachycardia: "sinusTachycardia",
} as const;
const SLOW_STRIPS = {
  sinusBradycardia: "sinusBradycardia",
  mobitzTwo: "mobitzTwo",
  completeBlock: "completeBlock",
} as const;
const OTHER_STRIPS = {
  junctionalEscape: "junctionalEscape",
  firstDegreeBlock: "firstDegreeBlock",
  mobitzOne: "mobitzOne",
  twoToOneBlock: "twoToOneBlock",
  multifocalAtrial: "multifocalAtrial",
  torsadesWithPulse: "torsades",
  preexcitedAf: "preexcitedAf",
  bundleBranchAf: "afWithBundleBranchBlock",
} as const;

type PickedRhythm = keyof (typeof FAST_STRIPS & typeof SLOW_STRIPS & typeof OTHER_STRIPS);

/** The common rhythms with a pulse. The rest unfold under them. */
export function PulseRhythmOptions({
  onPress,
}: {
  onPress: (rhythm: RhythmCode) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);

  function renderGrid(strips: Partial<Record<PickedRhythm, StripId>>): ReactElement {
    return (
      <Grid columnCount={3}>
        {(Object.entries(strips) as [PickedRhythm, StripId][]).map(([rhythm, stripId]) => (
          <RhythmOption
            key={rhythm}
            rhythm={rhythm}
            stripId={stripId}
            label={t(`sheets.rhythm.labels.${rhythm}`)}
            onPress={onPress}
          />
        ))}
      </Grid>
    );
  }

  return (
    <Column gap="sm">
      <SectionLabel>{t("sheets.rhythm.fast")}</SectionLabel>
      {renderGrid(FAST_STRIPS)}
      <SectionLabel>{t("sheets.rhythm.slow")}</SectionLabel>
      {renderGrid(SLOW_STRIPS)}
      {showsAll && <SectionLabel>{t("sheets.rhythm.more")}</SectionLabel>}
      {showsAll && renderGrid(OTHER_STRIPS)}
      <Grid columnCount={2}>
        <Button
          label={t("rhythms.sinus.name")}
          tone="neutral"
          variant="outlined"
          size="medium"
          onPress={() => onPress("sinus")}
        />
        {!showsAll && (
          <Button
            label={t("sheets.rhythm.more")}
            tone="neutral"
            variant="outlined"
            size="medium"
            onPress={() => setShowsAll(true)}
          />
        )}
      </Grid>
    </Column>
  );
}
