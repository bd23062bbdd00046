import { v4 as createUuid } from 'uuid';
import {
  SHEET_FORMAT_VERSION,
  type Sheet,
  type SheetSource,
  type TitledScore,
} from '../../music/sheet';
import type { AppThunk } from '../dataStore';
import { copyFields, getChangedFields } from './sheetFields';
import { selectDocument } from './sheetSelectors';
import { queueDeletion, queueEdit, removeSheet } from './sheetsSlice';

/** Adds a sheet to the library and returns its id. Only the `TitledScore` fields of `score` are kept. */
export function createSheet(
  score: TitledScore,
  source: SheetSource,
  transposeSemitones = 0,
): AppThunk<string> {
  return dispatch => {
    const sheet: Sheet = {
      formatVersion: SHEET_FORMAT_VERSION,
      id: createUuid(),
      title: score.title,
      tune: score.tune,
      metre: score.metre,
      credits: score.credits,
      keyTonic: score.keyTonic,
      mode: score.mode,
      keyFifths: score.keyFifths,
      keyCandidates: score.keyCandidates,
      keyConfirmed: score.keyConfirmed,
      timeSig: score.timeSig,
      tempoBpm: score.tempoBpm,
      bars: score.bars,
      parts: score.parts,
      lyricsLang: score.lyricsLang,
      extraVerses: score.extraVerses,
      source,
      excerptStartSec: 0,
      excerptEndSec: 0,
      transposeSemitones,
      readOnly: false,
      updatedAt: new Date().toISOString(),
      deleted: false,
    };
    dispatch(queueEdit({ sheet, fields: [] }));
    return sheet.id;
  };
}

/** Adds an editable copy to the library and returns its id. */
export function copySheet(sheet: Sheet): AppThunk<string> {
  return createSheet(sheet, sheet.source, sheet.transposeSemitones);
}

/** Saves how `edited` differs from the open sheet. A read-only sheet accepts only a transposition. */
export function saveSheet(edited: Sheet): AppThunk {
  return (dispatch, getState) => {
    const current = selectDocument(getState(), edited.id);
    if (!current) {
      return;
    }
    const fields = getChangedFields(current, edited).filter(
      field => !current.readOnly || field === 'transposeSemitones',
    );
    if (fields.length > 0) {
      const sheet = {
        ...copyFields(current, edited, fields),
        updatedAt: new Date().toISOString(),
      };
      dispatch(queueEdit({ sheet, fields }));
    }
  };
}

export function deleteSheet(sheetId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      getState().account
        ? queueDeletion({ sheetId, deletedAtMs: Date.now() })
        : removeSheet(sheetId),
    );
  };
}
