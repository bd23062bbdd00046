import path from 'node:path';
import { foldSearchText } from '../../src/i18n/foldSearchText';
import { getVerseTexts } from '../../src/music/lyrics/verseText';
import type { Hymn, TitledScore } from '../../src/music/sheet';
import { getIntervals, getMelodyPitches } from './melody';
import type { SourceFile } from './sourceFile';

const FINGERPRINT_NOTE_COUNT = 16;

/** A tune's score, with or without words. */
export interface Setting extends TitledScore {
  tune: string;
  metre: string;
}

/** What a reader makes of one collection. */
export interface CollectionContents {
  hymns: Hymn[];
  /** One line for each public-domain file that could not be used. */
  failures: string[];
}

export function createSlug(text: string): string {
  return foldSearchText(text).replaceAll(' ', '-');
}

export function createHymn(id: string, number: number, setting: Setting): Hymn {
  const words = getVerseTexts(setting);
  const [firstLine] = (words[0] ?? '').split('\n');
  return {
    ...setting,
    id,
    number,
    words,
    firstLine: firstLine.replace(/[,;:.]+$/, ''),
    pitchFingerprint: getIntervals(
      getMelodyPitches(setting).slice(0, FINGERPRINT_NOTE_COUNT),
    ),
  };
}

/** Converts each file, and records the files for which `convert` throws. */
export function convertFiles(
  files: SourceFile[],
  convert: (file: SourceFile, index: number) => Hymn,
): CollectionContents {
  const contents: CollectionContents = { hymns: [], failures: [] };
  files.forEach((file, index) => {
    try {
      contents.hymns.push(convert(file, index));
    } catch (error) {
      const reason = error instanceof Error ? error.message : String(error);
      contents.failures.push(`${path.basename(file.path)}: ${reason}`);
    }
  });
  return contents;
}
