import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OPPOSITE_OBSERVATIONS } from "../../src/clinical/findings";
import { CAUSE_STATUSES } from "../../src/clinical/reversibleCauses";
import { formatEnergy } from "../../src/format/describeEvent";
import { type EventData, isDose } from "../../src/record/eventData";
import { createObservationData } from "../../src/record/eventFactories";
import { Button } from "../ui/Button";
import { ChoiceChips } from "../ui/ChoiceChips";
import { Grid } from "../ui/Grid";
import { ShockKindChoice } from "./ShockKindChoice";

const COMMON_ENERGIES_JOULES = [120, 150, 200, 360];

interface Props {
  data: EventData;
  onChange: (data: EventData) => void;
  /** Opens the full picker or the keypad, if the entry has one. */
  onOpenEditor: (() => void) | null;
  onChangeDrug: () => void;
}

/** The value part of the correction sheet. A short list of choices is corrected in place. */
export function InlineValueEditor({
  data,
  onChange,
  onOpenEditor,
  onChangeDrug,
}: Props): ReactElement | null {
  const { t } = useTranslation();

  if (data.type === "shock") {
    const options = [
      ...COMMON_ENERGIES_JOULES.map((value) => ({ value, label: formatEnergy(value) })),
      { value: "other" as const, label: t("common.other") },
    ];
    return (
      <>
        <ChoiceChips<number | "other">
          options={options}
          value={data.payload.energyJoules ?? undefined}
          tone="warning"
          onChange={(choice) =>
            choice === "other"
              ? onOpenEditor?.()
              : onChange({ ...data, payload: { ...data.payload, energyJoules: choice } })
          }
        />
        <ShockKindChoice
          isSynchronized={data.payload.isSynchronized}
          onChange={(isSynchronized) =>
            onChange({ ...data, payload: { ...data.payload, isSynchronized } })
          }
        />
      </>
    );
  }
  if (data.type === "cause") {
    return (
      <ChoiceChips
        options={CAUSE_STATUSES.map((value) => ({
          value,
          label: t(`sheets.causes.statuses.${value}`),
        }))}
        value={data.payload.status}
        onChange={(status) => onChange({ ...data, payload: { ...data.payload, status } })}
      />
    );
  }
  if (data.type === "observation") {
    const pair =
      OPPOSITE_OBSERVATIONS.find((ids) => ids.includes(data.payload.observationId)) ?? [];
    return (
      <ChoiceChips
        options={pair.map((value) => ({ value, label: t(`findings.observations.${value}`) }))}
        value={data.payload.observationId}
        onChange={(id) => onChange(createObservationData(id))}
      />
    );
  }
  if (!onOpenEditor) return null;

  return (
    <Grid columnCount={2}>
      <Button
        label={t(isDose(data) ? "sheets.correction.changeAmount" : "common.change")}
        variant="tinted"
        size="medium"
        onPress={onOpenEditor}
      />
      {isDose(data) && (
        <Button
          label={t("sheets.correction.changeDrug")}
          variant="tinted"
          size="medium"
          onPress={onChangeDrug}
        />
      )}
    </Grid>
  );
}
