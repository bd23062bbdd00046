import { combineReducers } from '@reduxjs/toolkit';
import { setTimeSignature } from '../../music/edits/barEdits';
import { movePitch } from '../../music/edits/pitchEdits';
import { createPosition } from '../../music/edits/testing/createPosition';
import { buildSheet } from '../../music/testing/buildScore';
import { formatPart } from '../../music/testing/formatPart';
import { dataReducers, openDataStore } from '../../sync/dataStore';
import { saveSheet } from '../../sync/sheets/sheetActions';
import { selectDocument } from '../../sync/sheets/sheetSelectors';
import { queueEdit } from '../../sync/sheets/sheetsSlice';
import { MOCK_API_URL } from '../../sync/testing/mockServer';
import { startDevice } from '../../sync/testing/testDevice';
import { editSheet, revertEdit, stepHistory } from './editActions';
import { editHistorySlice } from './editHistorySlice';

const raise = sheet => movePitch(sheet, createPosition(0), 'step', 1);
const rename = title => sheet => ({ ...sheet, title });

async function openEditor() {
  const reducer = combineReducers({
    ...dataReducers,
    editHistory: editHistorySlice.reducer,
  });
  const { dispatch, getState } = await openDataStore(
    reducer,
    await startDevice(MOCK_API_URL),
  );
  const sheet = buildSheet('C4*4');
  dispatch(queueEdit({ sheet, fields: [] }));
  const getSheet = () => selectDocument(getState(), sheet.id);
  return {
    getSheet,
    edit: (edit, mergeKey) => dispatch(editSheet(sheet.id, edit, mergeKey)),
    editElsewhere: edit => dispatch(saveSheet(edit(getSheet()))),
    revert: edited => dispatch(revertEdit(edited)),
    undo: () => dispatch(stepHistory(sheet.id, 'undo')),
    redo: () => dispatch(stepHistory(sheet.id, 'redo')),
  };
}

test('undo reverses edits one at a time', async () => {
  const { edit, undo, getSheet } = await openEditor();
  edit(raise);
  edit(sheet => setTimeSignature(sheet, '3/4'));
  undo();
  expect(formatPart(getSheet())).toBe('D4*4');
});

test('redo repeats an undone edit', async () => {
  const { edit, undo, redo, getSheet } = await openEditor();
  edit(raise);
  undo();
  redo();
  expect(formatPart(getSheet())).toBe('D4*4');
});

test('a new edit discards what could be redone', async () => {
  const { edit, undo, redo, getSheet } = await openEditor();
  edit(raise);
  undo();
  edit(rename('Anthem'));
  redo();
  expect(formatPart(getSheet())).toBe('C4*4');
});

test('keystrokes in one field undo together', async () => {
  const { edit, undo, getSheet } = await openEditor();
  edit(rename('A'), 'title');
  edit(rename('An'), 'title');
  undo();
  expect(getSheet().title).toBe('Test tune');
});

test('an edit that changes nothing adds no step', async () => {
  const { edit, undo, getSheet } = await openEditor();
  edit(raise);
  edit(rename('Test tune'));
  undo();
  expect(formatPart(getSheet())).toBe('C4*4');
});

test('undo keeps a change made elsewhere to another field', async () => {
  const { edit, editElsewhere, undo, getSheet } = await openEditor();
  edit(raise);
  editElsewhere(rename('Anthem'));
  undo();
  expect([getSheet().title, formatPart(getSheet())]).toEqual([
    'Anthem',
    'C4*4',
  ]);
});

test('undo does not overwrite a correction made elsewhere to the same part', async () => {
  const { edit, editElsewhere, undo, getSheet } = await openEditor();
  edit(raise);
  editElsewhere(raise);
  undo();
  expect(formatPart(getSheet())).toBe('E4*4');
});

test('reverting an edit keeps a later transposition', async () => {
  const { edit, revert, getSheet } = await openEditor();
  const raised = edit(raise);
  edit(sheet => ({ ...sheet, transposeSemitones: 2 }));
  revert(raised);
  expect([getSheet().transposeSemitones, formatPart(getSheet())]).toEqual([
    2,
    'C4*4',
  ]);
});
