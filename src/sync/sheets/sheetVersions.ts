import { callApi } from '../../api/callApi';
import { api, type SheetVersion } from '../../api/endpoints.generated';
import type { AppThunk } from '../dataStore';
import { saveSheet } from './sheetActions';
import { loadSheet } from './sheetDocuments';
import { copyFields } from './sheetFields';
import { changeNotices } from './sheetsSlice';

/** Saves the fields that `version` lost as a new edit. Edits to other fields are kept. */
export function restoreVersion(
  sheetId: string,
  version: SheetVersion,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const source = await dispatch(
      callApi(api.endpoints.getSheetVersion, {
        sheetId,
        versionId: version.id,
      }),
    );
    const sheet = await dispatch(loadSheet(sheetId));
    if (sheet) {
      dispatch(saveSheet(copyFields(sheet, source, version.fields)));
      dispatch(dismissLostEditNotice(sheetId));
    }
  };
}

/** If the server cannot be reached, the notice returns with the sheet's next change. */
export function dismissLostEditNotice(sheetId: string): AppThunk {
  return dispatch => {
    dispatch(changeNotices({ id: sheetId, lostVersionId: undefined }));
    void dispatch(
      api.endpoints.dismissLostEditNotice.initiate(sheetId, { track: false }),
    );
  };
}
