import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { createClassCsv } from "../../src/export/createClassCsv";
import { createSessionCsv } from "../../src/export/createSessionCsv";
import type { HistoryViewId } from "../../src/review/historyFilter";
import { useAppDispatch } from "../../src/store/hooks";
import { shareSessions } from "../../src/store/thunks/exportThunks";
import { Button } from "../ui/Button";
import { FontScaleLimit } from "../ui/FontScaleLimit";

interface Props {
  viewId: HistoryViewId;
  sessionIds: string[];
}

export function HistoryExportButton({ viewId, sessionIds }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSharing, setIsSharing] = useState(false);

  async function exportSessions(): Promise<void> {
    if (isSharing) return;
    setIsSharing(true);
    await dispatch(
      shareSessions(sessionIds, viewId, viewId === "training" ? createClassCsv : createSessionCsv),
    );
    setIsSharing(false);
  }

  return (
    <FontScaleLimit maxScale={1.3}>
      <Button
        label={t("history.export")}
        icon="share-outline"
        tone="neutral"
        variant="outlined"
        size="small"
        disabled={sessionIds.length === 0}
        isBusy={isSharing}
        onPress={exportSessions}
      />
    </FontScaleLimit>
  );
}
