import { binaryApi } from '../../api/binaryEndpoints';
import { callApi } from '../../api/callApi';
import type { AppThunk } from '../dataStore';

/** Returns the path of a sheet's original recording, which is downloaded on first use. */
export function downloadRecording(sheetId: string): AppThunk<Promise<string>> {
  return async (dispatch, _, { files }) => {
    const path = `${files.cacheDirectory}/recordings/${sheetId}.mp3`;
    if (!(await files.hasFile(path))) {
      const content = await dispatch(
        callApi(binaryApi.endpoints.getSheetRecording, sheetId),
      );
      // The rename keeps an interrupted write out of the cache.
      await files.writeFile(`${path}.partial`, new Uint8Array(content));
      await files.moveFile(`${path}.partial`, path);
    }
    return path;
  };
}
