import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runConversion } from './runConversion';

const TUNE = 'X:1\nT:Evening\nM:3/4\nL:1/4\nK:G\nG B2- | B F G |]\n';
const EXPECTED_NOTES = {
  notes: [
    [0, 1, 67],
    [1, 3, 71],
    [4, 1, 66],
    [5, 1, 67],
  ],
  keyFifths: 1,
  timeSig: '3/4',
};

const directory = mkdtempSync(join(tmpdir(), 'convert-score-'));
afterAll(() => rmSync(directory, { recursive: true }));

function convertFile(name, content, format, ...options) {
  writeFileSync(join(directory, name), content);
  return runConversion([
    join(directory, name),
    '--output-format',
    format,
    ...options,
  ]);
}

test('notes lists sounding notes with their ties joined', async () => {
  const { output } = await convertFile('a.abc', TUNE, 'notes');
  expect(JSON.parse(output)).toEqual(EXPECTED_NOTES);
});

test('json is a sheet', async () => {
  const { output } = await convertFile('a.abc', TUNE, 'json');
  expect(JSON.parse(output)).toMatchObject({
    formatVersion: 1,
    source: 'import',
    title: 'Evening',
  });
});

test.each(['solfa', 'musicxml', 'midi'])(
  'reads the %s that it writes',
  async format => {
    const exported = await convertFile('a.abc', TUNE, format);
    const { output } = await convertFile(
      `b.${format}`,
      exported.output,
      'notes',
    );
    expect(JSON.parse(output)).toEqual(EXPECTED_NOTES);
  },
);

test('--tune counts from 1', async () => {
  const { output } = await convertFile(
    'a.abc',
    `X:9\nK:C\nC\n\n${TUNE}`,
    'json',
    '--tune',
    '2',
  );
  expect(JSON.parse(output).title).toBe('Evening');
});

test('names an omitted track', async () => {
  const { notices } = await convertFile(
    'a.abc',
    'K:C\nV:Voice\nG\nV:Organ\nC',
    'json',
  );
  expect(notices).toEqual([expect.stringContaining('track 2 "Organ"')]);
});

test('an unknown output format gives the usage', async () => {
  await expect(convertFile('a.abc', TUNE, 'pdf')).rejects.toThrow('usage:');
});
