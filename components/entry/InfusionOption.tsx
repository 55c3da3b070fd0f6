import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getGivenDrugName } from "../../src/format/describeDose";
import type { DoseData, DoseGiven } from "../../src/record/eventData";
import { createInfusionData } from "../../src/record/eventFactories";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Row } from "../ui/Stack";
import { OptionRow } from "./OptionRow";

interface Props {
  infusion: DoseGiven;
  onChange: (data: DoseData) => unknown;
  onStop: (data: DoseData) => unknown;
}

/** A running infusion in the drug picker. */
export function InfusionOption({ infusion, onChange, onStop }: Props): ReactElement {
  const { t } = useTranslation();
  const name = t("events.infusionOf", { drug: getGivenDrugName(infusion) });

  const buttons = (
    <Row gap="xs">
      <Button
        label={t("common.change")}
        aria-label={`${t("common.change")}, ${name}`}
        tone="drug"
        variant="tinted"
        size="medium"
        onPress={() => onChange(createInfusionData(infusion, "change"))}
      />
      <Button
        label={t("sheets.drug.stop")}
        aria-label={`${t("sheets.drug.stop")}, ${name}`}
        tone="neutral"
        variant="outlined"
        size="medium"
        onPress={() => onStop(createInfusionData(infusion, "stop"))}
      />
    </Row>
  );

  return (
    <OptionRow buttons={buttons}>
      <AppText variant="label">{name}</AppText>
      <AppText variant="footnote" weight="bold" tone="drug">
        {infusion.doseText ?? t("events.rateNotRecorded")}
      </AppText>
    </OptionRow>
  );
}
