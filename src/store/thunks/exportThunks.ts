import pTimeout from "p-timeout";
import type { ExportFile } from "../../export/createExportFile";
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
      const uri = await pTimeout(services.fileCache.writeFile(fileName, content), WRITE_TIMEOUT_MS);
      await services.shareFile({ uri, fileName, mimeType });
    } catch (error) {
      services.logFailure(error);
      dispatch(toastRequested("exportFailed"));
    }
  };
}
