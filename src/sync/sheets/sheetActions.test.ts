import { buildScore, buildSheet } from '../../music/testing/buildScore';
import { flushLibrary } from '../storage/persistence';
import { MOCK_API_URL } from '../testing/mockServer';
import { restartDevice, startDevice } from '../testing/testDevice';
import { openSheet } from './openSheet';
import { copySheet, createSheet, deleteSheet, saveSheet } from './sheetActions';
import {
  selectDocument,
  selectEntry,
  selectOutboxEntry,
} from './sheetSelectors';
import { queueEdit } from './sheetsSlice';

const sheet = buildSheet({ S: 'E4*4', A: 'C4*4' });

async function startWithSheet(storedSheet = sheet) {
  const device = await startDevice(MOCK_API_URL);
  device.dispatch(queueEdit({ sheet: storedSheet, fields: [] }));
  await device.dispatch(flushLibrary());
  return device;
}

test('an edit is stored without an explicit flush', async () => {
  const device = await startWithSheet();
  const writtenEntries = await new Promise(resolve => {
    device.storage.setMany = async entries => resolve(entries);
    device.dispatch(saveSheet({ ...sheet, title: 'Evening prayer' }));
  });
  expect(writtenEntries[`library/guest/sheet/${sheet.id}`]).toContain(
    'Evening prayer',
  );
});

test('a sheet opens after a restart without the server', async () => {
  const device = await restartDevice(await startWithSheet());
  await device.dispatch(openSheet(sheet.id));
  expect(selectDocument(device.getState(), sheet.id)).toEqual(sheet);
});

test('start-up reads no document', async () => {
  const device = await restartDevice(await startWithSheet());
  expect(device.getState().sheets.documents).toEqual({});
});

test('the outbox survives a restart', async () => {
  const device = await startWithSheet();
  device.dispatch(saveSheet({ ...sheet, tempoBpm: 60 }));
  await device.dispatch(flushLibrary());
  const restarted = await restartDevice(device);
  expect(
    selectOutboxEntry(restarted.getState(), sheet.id).changes,
  ).toMatchObject([{ field: 'tempoBpm' }]);
});

test('saving an unchanged sheet queues nothing', async () => {
  const device = await startWithSheet();
  const { sheets } = device.getState();
  device.dispatch(saveSheet(JSON.parse(JSON.stringify(sheet))));
  expect(device.getState().sheets).toBe(sheets);
});

test('a read-only sheet accepts only a transposition', async () => {
  const device = await startWithSheet({ ...sheet, readOnly: true });
  device.dispatch(
    saveSheet({ ...sheet, title: 'Renamed', transposeSemitones: 2 }),
  );
  expect(selectDocument(device.getState(), sheet.id)).toMatchObject({
    title: sheet.title,
    transposeSemitones: 2,
  });
});

test('a copy of a choir sheet is editable and private', async () => {
  const device = await startDevice(MOCK_API_URL);
  const copyId = device.dispatch(
    copySheet({ ...sheet, readOnly: true, choirId: 'choir' }),
  );
  expect(selectEntry(device.getState(), copyId)).toMatchObject({
    readOnly: false,
    choirId: undefined,
  });
});

test('the index holds the opening in each regional naming', async () => {
  const device = await startDevice(MOCK_API_URL);
  const sheetId = device.dispatch(
    createSheet(buildScore('C4 F#4 G4*2'), 'typed'),
  );
  expect(selectEntry(device.getState(), sheetId).openingSolfa).toMatchObject({
    standard: '| d :fe | s :–',
    diRi: '| d :fi | s :–',
  });
});

test('deleting a sheet removes its document from storage', async () => {
  const device = await startWithSheet();
  device.dispatch(deleteSheet(sheet.id));
  await device.dispatch(flushLibrary());
  expect([...device.storage.values].join()).not.toContain(sheet.id);
});

describe('when storage is full', () => {
  async function failToSave() {
    const device = await startWithSheet();
    const setMany = jest
      .spyOn(device.storage, 'setMany')
      .mockRejectedValue(new Error('Disk full'));
    device.dispatch(saveSheet({ ...sheet, title: 'Renamed' }));
    await Promise.allSettled([device.dispatch(flushLibrary())]);
    setMany.mockRestore();
    return device;
  }

  test('the failure is reported', async () => {
    expect((await failToSave()).getState().status.hasStorageFailed).toBe(true);
  });

  test('the next save writes the edit', async () => {
    const device = await failToSave();
    await device.dispatch(flushLibrary());
    const restarted = await restartDevice(device);
    await restarted.dispatch(openSheet(sheet.id));
    expect(selectDocument(restarted.getState(), sheet.id).title).toBe(
      'Renamed',
    );
  });
});
