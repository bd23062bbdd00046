import { callApi } from '../../api/callApi';
import { api } from '../../api/endpoints.generated';
import { AppError } from '../../api/errors';
import type { Sheet } from '../../music/sheet';
import type { AppThunk } from '../dataStore';
import { isFormatSupported } from './sheetEntry';
import { selectDocument } from './sheetSelectors';
import { loadDocument, receiveDownload } from './sheetsSlice';

export function assertSupportedFormat(
  sheet: Pick<Sheet, 'id' | 'formatVersion'>,
): void {
  if (!isFormatSupported(sheet)) {
    throw new AppError(
      'app_outdated',
      `Sheet ${sheet.id} has unsupported formatVersion ${sheet.formatVersion}`,
    );
  }
}

/** Returns the device's copy of a sheet, which it reads into memory if necessary. */
export function loadSheet(
  sheetId: string,
): AppThunk<Promise<Sheet | undefined>> {
  return async (dispatch, getState, { libraryStorage }) => {
    if (!selectDocument(getState(), sheetId)) {
      const sheet = await libraryStorage.readDocument(getState(), sheetId);
      if (sheet) {
        dispatch(loadDocument(sheet));
      }
    }
    return selectDocument(getState(), sheetId);
  };
}

export function downloadSheet(sheetId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const document = await dispatch(callApi(api.endpoints.getSheet, sheetId));
    assertSupportedFormat(document.sheet);
    dispatch(receiveDownload(document));
  };
}
