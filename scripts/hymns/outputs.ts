import fs from 'node:fs';
import path from 'node:path';
import { summariseHymn } from '../../src/features/hymns/hymnSummary';
import { packHymn } from '../../src/features/hymns/packedHymn';
import { joinSyllables } from '../../src/music/lyrics/syllables';
import { readVerses } from '../../src/music/lyrics/verseText';
import type { Hymn } from '../../src/music/sheet';
import { getMelodyPitches } from './melody';

/** Relative to the repository. */
export const OUTPUT_PATHS = {
  index: 'assets/hymns/generated/index.json',
  scores: 'assets/hymns/generated/scores.json',
  fingerprints: 'server/data/fingerprints.json',
  hymns: 'server/data/hymns.jsonl',
};

function formatJsonArray(values: unknown[]): string {
  return `[\n${values.map(value => JSON.stringify(value)).join(',\n')}\n]\n`;
}

export interface Fingerprint
  extends Pick<Hymn, 'id' | 'number' | 'title' | 'tune'> {
  /** MIDI pitches of the whole melody, with ties merged. */
  melodyPitches: number[];
  /** With a hyphen between syllables. Empty for a tune without words. */
  firstVerse: string;
}

export function createFingerprint(hymn: Hymn): Fingerprint {
  const { id, number, title, tune } = hymn;
  const [firstVerse = []] = readVerses(hymn);
  return {
    id,
    number,
    title,
    tune,
    melodyPitches: getMelodyPitches(hymn),
    firstVerse: firstVerse.map(joinSyllables).join('\n'),
  };
}

export function writeOutputs(hymns: Hymn[], rootDirectory: string): void {
  const writeOutput = (outputPath: string, content: string): void => {
    const file = path.join(rootDirectory, outputPath);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, content);
  };
  writeOutput(OUTPUT_PATHS.index, formatJsonArray(hymns.map(summariseHymn)));
  writeOutput(OUTPUT_PATHS.scores, formatJsonArray(hymns.map(packHymn)));
  writeOutput(
    OUTPUT_PATHS.fingerprints,
    formatJsonArray(hymns.map(createFingerprint)),
  );
  writeOutput(
    OUTPUT_PATHS.hymns,
    hymns.map(hymn => `${JSON.stringify(hymn)}\n`).join(''),
  );
}
