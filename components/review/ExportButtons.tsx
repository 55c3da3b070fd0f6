import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { createExportFile, type ExportFormat } from "../../src/export/createExportFile";
import type { SessionRecord } from "../../src/record/sessionRecord";
import { useAppDispatch } from "../../src/store/hooks";
import { shareExportFile } from "../../src/store/thunks/exportThunks";
import { Button } from "../ui/Button";
import { Grid } from "../ui/Grid";

export function ExportButtons({ record }: { record: SessionRecord }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sharingFormat, setSharingFormat] = useState<ExportFormat | null>(null);

  async function exportSession(format: ExportFormat): Promise<void> {
    // Android rejects a second share while one is open.
    if (sharingFormat) return;
    setSharingFormat(format);
    await dispatch(shareExportFile(createExportFile(record, format, t)));
    setSharingFormat(null);
  }

  return (
    <Grid columnCount={2}>
      <Button
        label={t("review.exportText")}
        icon="document-text-outline"
        tone="neutral"
        variant="outlined"
        size="medium"
        isBusy={sharingFormat === "txt"}
        onPress={() => exportSession("txt")}
      />
      <Button
        label={t("review.exportCsv")}
        icon="share-outline"
        size="medium"
        isBusy={sharingFormat === "csv"}
        onPress={() => exportSession("csv")}
      />
    </Grid>
  );
}
