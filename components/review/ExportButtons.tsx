import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { createExportFile, type ExportFormat } from "../../src/export/createExportFile";
import type { SessionRecord } from "../../src/record/sessionRecord";
import { useAppDispatch } from "../../src/store/hooks";
import { toastRequested } from "../../src/store/slices/toastSlice";
import { shareExportFile } from "../../src/store/thunks/exportThunks";
import { Button } from "../ui/Button";
import { Row } from "../ui/Stack";

interface Props {
  record: SessionRecord;
  /** True while the notes on screen are too long to be in `record`. */
  hasUnsavedNotes?: boolean;
}

export function ExportButtons({ record, hasUnsavedNotes }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sharingFormat, setSharingFormat] = useState<ExportFormat | null>(null);

  async function exportSession(format: ExportFormat): Promise<void> {
    if (hasUnsavedNotes) dispatch(toastRequested("notesTooLong"));
    // Android rejects a second share while one is open.
    if (hasUnsavedNotes || sharingFormat) return;

    setSharingFormat(format);
    await dispatch(shareExportFile(createExportFile(record, format, t)));
    setSharingFormat(null);
  }

  return (
    <Row align="stretch">
      <Button
        label={t("review.exportCsv")}
        tone="neutral"
        variant="outlined"
        size="medium"
        isBusy={sharingFormat === "csv"}
        style={styles.secondary}
        onPress={() => exportSession("csv")}
      />
      <Button
        label={t("review.exportText")}
        icon="share-outline"
        size="medium"
        isBusy={sharingFormat === "txt"}
        style={styles.primary}
        onPress={() => exportSession("txt")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, flexShrink: 1 },
  primary: { flexGrow: 2, flexShrink: 1 },
});
