import { expect } from '@playwright/test';
import fc from 'fast-check';
import type {
  Session,
  SheetDocument,
  SheetVersionList,
} from '../src/api/endpoints.generated';
import type { Sheet } from '../src/music/sheet';
import { buildSheet } from '../src/music/testing/buildScore';
import { saveSheet } from '../src/sync/sheets/sheetActions';
import { syncSheets } from '../src/sync/sheets/syncSheets';
import { flushLibrary } from '../src/sync/storage/persistence';
import { restartDevice, type TestDevice } from '../src/sync/testing/testDevice';
import { readSheet, syncInOrder, test } from './support/devices';
import { FAULTS, type FaultyProxy } from './support/faultyProxy';
import { callServer, createSession, storeSheet } from './support/server';

const SEED_COUNT = 12;
const STEP_COUNT = 80;
const FIELDS = ['title', 'tempoBpm', 'bars', 'S', 'A', 'T', 'B'] as const;
type Field = (typeof FIELDS)[number];

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    'edit',
    'edit',
    'sync',
    'sync',
    'editDuringSync',
    'restart',
    'deliverDelayed',
  ),
  field: fc.constantFrom(...FIELDS),
  faults: fc.array(fc.constantFrom(undefined, undefined, ...FAULTS), {
    minLength: 3,
    maxLength: 3,
  }),
});

/** Every edit writes its own number, from 1, so it can be found afterwards. */
function writeEditNumber(
  sheet: Sheet,
  field: Field,
  editNumber: number,
): Sheet {
  switch (field) {
    case 'title':
      return { ...sheet, title: String(editNumber) };
    case 'tempoBpm':
      return { ...sheet, tempoBpm: editNumber };
    case 'bars':
      return { ...sheet, bars: [{ ...sheet.bars[0], endings: [editNumber] }] };
    default:
      return {
        ...sheet,
        parts: sheet.parts.map(part =>
          part.name === field
            ? {
                ...part,
                notes: [{ ...part.notes[0], syllable: String(editNumber) }],
              }
            : part,
        ),
      };
  }
}

/** Returns one number for each of `FIELDS`, in order. */
function readEditNumbers({ title, tempoBpm, bars, parts }: Sheet): number[] {
  return [
    title,
    tempoBpm,
    bars[0].endings?.[0],
    ...parts.map(part => part.notes[0].syllable),
  ].map(Number);
}

/** Returns the numbers of the edits that no user knowingly overwrote. */
async function runSteps(
  seed: number,
  devices: TestDevice[],
  sheetId: string,
  link: FaultyProxy,
): Promise<number[]> {
  const liveEditNumbers = new Set<number>();
  const steps = fc.sample(stepArbitrary, {
    seed,
    numRuns: STEP_COUNT,
    unbiased: true,
  });
  for (const [
    index,
    { deviceIndex, action, field, faults },
  ] of steps.entries()) {
    const device = devices[deviceIndex];
    const applyEdit = () => {
      const sheet = device.getState().sheets.documents[sheetId];
      liveEditNumbers.delete(readEditNumbers(sheet)[FIELDS.indexOf(field)]);
      liveEditNumbers.add(index + 1);
      device.dispatch(saveSheet(writeEditNumber(sheet, field, index + 1)));
    };
    if (action === 'edit') {
      applyEdit();
    } else if (action === 'deliverDelayed') {
      await link.deliverDelayedRequests();
    } else if (action === 'restart') {
      await device.dispatch(flushLibrary());
      devices[deviceIndex] = await restartDevice(device);
      await readSheet(devices[deviceIndex], sheetId);
    } else {
      link.chooseFault = () => {
        if (action === 'editDuringSync') {
          applyEdit();
        }
        return faults.shift();
      };
      await Promise.allSettled([device.dispatch(syncSheets())]);
    }
  }
  link.chooseFault = () => undefined;
  return [...liveEditNumbers];
}

async function downloadVersions(
  session: Session,
  sheetId: string,
): Promise<Sheet[]> {
  const route = `GET /sheets/${sheetId}/versions`;
  const { versions } = await callServer<SheetVersionList>(route, { session });
  return Promise.all(
    versions.map(({ id }) => callServer<Sheet>(`${route}/${id}`, { session })),
  );
}

for (let seed = 1; seed <= SEED_COUNT; seed++) {
  test(`two devices on a faulty link converge with no lost edit (seed ${seed})`, async ({
    connectDevice,
    link,
  }) => {
    const session = await createSession();
    const sheetId = await storeSheet(
      session,
      buildSheet({ S: 'C5*4', A: 'G4*4', T: 'E4*4', B: 'C3*4' }),
    );
    const devices = [
      await connectDevice(session),
      await connectDevice(session),
    ];
    await Promise.all(devices.map(device => readSheet(device, sheetId)));

    const liveEditNumbers = await runSteps(seed, devices, sheetId, link);
    await syncInOrder(...devices);
    await link.deliverDelayedRequests();
    await syncInOrder(...devices);

    const { sheet } = await callServer<SheetDocument>(
      `GET /sheets/${sheetId}`,
      { session },
    );
    expect(
      await Promise.all(devices.map(device => readSheet(device, sheetId))),
    ).toEqual([sheet, sheet]);
    const keptEditNumbers = [
      sheet,
      ...(await downloadVersions(session, sheetId)),
    ].flatMap(readEditNumbers);
    expect(
      liveEditNumbers.filter(
        editNumber => !keptEditNumbers.includes(editNumber),
      ),
    ).toEqual([]);
  });
}
