import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { createBaseName, createFile, type ExportFile } from "../../export/createExportFile";
import type { LoadedSession } from "../../export/createSessionCsv";
import { MAX_CONCURRENT_READS, readRecord } from "../../storage/storageReader";
import type { AppThunk } from "../createStore";
import { toastRequested } from "../slices/toastSlice";

const WRITE_TIMEOUT_MS = 5000;

export function shareExportFile({
  fileName,
  mimeType,
  content,
}: ExportFile): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const uri = await pTimeout(services.fileCache.writeFile(fileName, content), {
        milliseconds: WRITE_TIMEOUT_MS,
      });
      await services.shareFile({ uri, fileName, mimeType });
    } catch (error) {
      services.logFailure(error);
      dispatch(toastRequested("exportFailed"));
    }
  };
}

/** Reads each session's record, and shares the CSV that `createCsv` makes of them. */
export function shareSessions(
  sessionIds: string[],
  filePrefix: string,
  createCsv: (sessions: LoadedSession[]) => string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { records } = getState().history;
    const limitConcurrency = pLimit(MAX_CONCURRENT_READS);
    const sessions = await Promise.all(
      sessionIds.map(async (sessionId) => ({
        sessionId,
        record: records[sessionId] ?? (await limitConcurrency(readRecord, services, sessionId)),
      })),
    );
    const now = {
      startedAt: new Date(services.clock.getReading().wallClockMs).toISOString(),
      utcOffsetMinutes: services.clock.getUtcOffsetMinutes(),
    };
    await dispatch(
      shareExportFile(createFile(createBaseName(filePrefix, now), "csv", createCsv(sessions))),
    );
  };
}
