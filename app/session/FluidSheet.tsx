import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { NumberEntrySheet } from "../../components/entry/NumberEntrySheet";
import { useSheetEntry } from "../../components/entry/useSheetEntry";
import { SegmentedChoice } from "../../components/ui/SegmentedChoice";
import type { PayloadOf } from "../../src/record/eventData";
import type { RouteProps } from "../navigation/routes";

const FLUID_KINDS = ["crystalloid", "blood"] as const;
const NO_FLUID: PayloadOf<"fluid"> = { kind: "crystalloid", volumeMl: null };

export function FluidSheet({ route }: RouteProps<"Fluid">): ReactElement {
  const { t } = useTranslation();
  const { saveTypedEntry, editedEvent } = useSheetEntry(route.params);
  const initial = editedEvent?.type === "fluid" ? editedEvent.payload : NO_FLUID;
  const [kind, setKind] = useState(initial.kind);

  return (
    <NumberEntrySheet
      allowsEmpty
      title={t("sheets.fluid.title")}
      describeValues={() => t("sheets.keypad.optionalFields")}
      initialValues={{ volumeMl: initial.volumeMl }}
      submitLabel={t(editedEvent ? "common.save" : `sheets.fluid.submit.${kind}`)}
      onSubmit={({ volumeMl }) => saveTypedEntry({ type: "fluid", payload: { kind, volumeMl } })}
    >
      <SegmentedChoice
        testID="fluid-kind"
        options={FLUID_KINDS.map((value) => ({ value, label: t(`events.fluids.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
    </NumberEntrySheet>
  );
}
