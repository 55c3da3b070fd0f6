import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NumberEntrySheet } from "../../components/entry/NumberEntrySheet";
import { useSheetEntry } from "../../components/entry/useSheetEntry";
import type { RouteProps } from "../navigation/routes";

export function Etco2Sheet({ route }: RouteProps<"Etco2">): ReactElement {
  const { t } = useTranslation();
  const { saveTypedEntry, editedEvent } = useSheetEntry(route.params);

  return (
    <NumberEntrySheet
      title={t("measurements.etco2MmHg")}
      describeValues={() => t("sheets.etco2.subtitle")}
      initialValues={editedEvent?.type === "etco2" ? editedEvent.payload : { etco2MmHg: null }}
      submitLabel={t(editedEvent ? "common.save" : "sheets.etco2.submit")}
      onSubmit={async ({ etco2MmHg }) =>
        etco2MmHg !== null && saveTypedEntry({ type: "etco2", payload: { etco2MmHg } })
      }
    />
  );
}
