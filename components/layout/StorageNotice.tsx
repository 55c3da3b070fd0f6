import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import { createCodeRecord } from "../../src/export/createCodeRecord";
import { createFile } from "../../src/export/createExportFile";
import type { SessionRecord } from "../../src/record/sessionRecord";
import { extractSessionIds } from "../../src/storage/keys";
import type { RootState } from "../../src/store/createStore";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { shareExportFile } from "../../src/store/thunks/exportThunks";
import { PromptButton } from "../live/PromptButton";
import { PromptCard } from "../live/PromptCard";
import { FontScaleLimit } from "../ui/FontScaleLimit";

/** Stays on every screen for as long as storage is failing. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasUnreadStorage = useAppSelector((state) => state.device.hasUnreadStorage);
  const hasUnsavedKeys = useAppSelector((state) => state.device.unsavedKeys.length > 0);
  const records = useAppSelector(selectUnsavedRecords, shallowEqual);
  if (!hasUnsavedKeys && !hasUnreadStorage) return null;

  function exportRecords(): Promise<void> {
    return dispatch(
      shareExportFile(
        createFile(
          "unsaved",
          "txt",
          records.map((record) => createCodeRecord(record, t)).join("\n\n"),
        ),
      ),
    );
  }

  return (
    <FontScaleLimit maxScale={1.15}>
      <PromptCard
        tone="danger"
        {...t(hasUnsavedKeys ? "common.notSaved" : "common.notRead", { returnObjects: true })}
        style={styles.card}
      >
        {records.length > 0 && (
          <PromptButton
            label={t("history.export")}
            aria-label={`${t("history.export")}, ${t("common.notSaved.title")}`}
            tone="danger"
            onPress={exportRecords}
          />
        )}
      </PromptCard>
    </FontScaleLimit>
  );
}

function selectUnsavedRecords({ device, history }: RootState): SessionRecord[] {
  return extractSessionIds(device.unsavedKeys).flatMap(
    (sessionId) => history.records[sessionId] ?? [],
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 0, minHeight: 66 } });
