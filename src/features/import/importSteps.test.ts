import {
  buildMusicXml,
  buildXmlNote,
  importAbc,
} from '../../music/importers/testing/files';
import { needsReview, parseInTimeSlices, pickScoreFile } from './importSteps';

const LONG_FILE = {
  name: 'long.musicxml',
  bytes: Buffer.from(
    buildMusicXml({ Voice: Array(1500).fill(buildXmlNote('C4', 4)) }),
  ),
};

/** Makes each reading of the clock 15 ms later than the one before. */
function mockSlowClock() {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 15));
}

afterEach(() => jest.restoreAllMocks());

test('slow parsing reports progress between time slices', async () => {
  mockSlowClock();
  const fractions = [];
  await parseInTimeSlices(
    LONG_FILE,
    0,
    new AbortController().signal,
    fraction => fractions.push(fraction),
  );
  expect(
    fractions.filter(fraction => fraction > 0 && fraction < 1).length,
  ).toBeGreaterThan(1);
});

test('aborted parsing returns nothing', async () => {
  const controller = new AbortController();
  const parsing = parseInTimeSlices(LONG_FILE, 0, controller.signal);
  controller.abort();
  expect(await parsing).toBeUndefined();
});

test('a file that the picker finds too large is an import error', async () => {
  const pickers = { pickDocument: async () => ({ status: 'tooLarge' }) };
  await expect(pickScoreFile(pickers)).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
});

test.each([
  ['a whole tune', 'C4', false],
  ['a song without its accompaniment', 'V:Voice\nG4\nV:Organ\nC4', true],
  ['a tune without its chords', 'C D E [CEG]', true],
])('whether %s needs review', (_, body, expected) => {
  expect(needsReview(importAbc(body))).toBe(expected);
});
