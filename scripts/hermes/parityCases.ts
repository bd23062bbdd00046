/** Calls of the pure modules whose results must be the same on Node and on Hermes. */
import { toByteArray } from 'base64-js';
import { createInstance } from 'i18next';
import { createPitchTracker } from '../../src/audio/pitch/detectPitch';
import { synthesiseVoice } from '../../src/audio/pitch/testing/synthesiseVoice';
import { createSchedule } from '../../src/audio/schedule';
import { summariseHymn } from '../../src/features/hymns/hymnSummary';
import { packHymn, unpackHymn } from '../../src/features/hymns/packedHymn';
import { searchHymns } from '../../src/features/hymns/searchHymns';
import { buildHymn } from '../../src/features/hymns/testing/buildHymn';
import { readDurationSec } from '../../src/features/upload/mediaDuration';
import { en } from '../../src/i18n/en';
import { setTimeSignature } from '../../src/music/edits/barEdits';
import { deleteNote, insertNote } from '../../src/music/edits/lengthEdits';
import { movePitch } from '../../src/music/edits/pitchEdits';
import { splitIntoTriplet } from '../../src/music/edits/rhythmEdits';
import { changeDoh } from '../../src/music/edits/sheetEdits';
import { shiftWords } from '../../src/music/edits/wordEdits';
import { exportMidi } from '../../src/music/exporters/midi/exportMidi';
import { exportMusicXml } from '../../src/music/exporters/musicxml/exportMusicXml';
import { exportSolfa } from '../../src/music/exporters/solfa/exportSolfa';
import { transposeScore } from '../../src/music/exporters/transposeScore';
import {
  importScore,
  unpackScoreFile,
} from '../../src/music/importers/importScore';
import { parseSolfa } from '../../src/music/importers/solfa/parseSolfa';
import { hyphenateText } from '../../src/music/lyrics/verseSyntax';
import { setTypedVerses } from '../../src/music/lyrics/verseText';
import { createTextMeasurer } from '../../src/notation/fonts';
import { NOTATIONS, type Notation } from '../../src/notation/layout/options';
import {
  PAPER_SIZES,
  renderPrintHtml,
} from '../../src/notation/print/printDocument';
import { buildChorale } from '../../src/notation/testing/sampleScores';
import { createMemoryFiles } from '../../src/services/testing/memoryFiles';

export interface SampleFile {
  name: string;
  base64: string;
}

export interface SampleFiles {
  scores: SampleFile[];
  media: SampleFile[];
}

const TEXTS_BY_LANGUAGE = {
  en: 'Immortal, invisible, God only wise; o’er every creature',
  yo: 'Ẹ́ ṣeun Olúwa, Ọlọ́run àgbáyé',
  ig: 'Chineke dị mma, ọ bụ Onyenweanyị',
  sw: 'Mwamba wenye imara, kwako nitajificha',
};
const HYMN_QUERIES = ['savior', 'e seun', 'CM', '86 86', 'no 2'];
const POSITION = { partName: 'S', tick: 0 } as const;

const chorale = buildChorale(8);
const hymns = [
  buildHymn({ ...chorale, title: 'Saviour, Again', metre: 'C.M.' }),
  buildHymn({ number: 2, title: 'Ẹ́ ṣeun Olúwa' }),
];

async function importSample({ name, base64 }: SampleFile): Promise<object> {
  return importScore(
    await unpackScoreFile({ name, bytes: toByteArray(base64) }),
  );
}

async function readDuration({ name, base64 }: SampleFile): Promise<number> {
  const files = createMemoryFiles(new Map([[name, toByteArray(base64)]]));
  const durationSec = await readDurationSec(files, name);
  if (durationSec === null) {
    throw new Error(`readDurationSec returned null for ${name}`);
  }
  return durationSec;
}

/** Does without the app's i18n instance, whose plural rules need the Intl that the bare VM lacks. */
async function printChorale(notation: Notation): Promise<string> {
  const t = await createInstance().init({
    lng: 'en',
    resources: { en: { translation: en } },
  });
  return renderPrintHtml(
    chorale,
    {
      notation,
      naming: 'standard',
      partNames: ['S', 'A', 'T', 'B'],
      transposeSemitones: 1,
      // The bare VM has no Skia, so widths come from the character count.
      measureText: createTextMeasurer(text => text.length * 0.55),
      t,
    },
    PAPER_SIZES.a4,
    { serif: '', sans: '', music: '' },
  );
}

/** Rounds to cents, because the engines' trigonometry differs in the last digits. */
function trackPitch(midiPitch: number): unknown[] {
  const pitches: unknown[] = [];
  const addSamples = createPitchTracker(pitch =>
    pitches.push(pitch?.toFixed(2)),
  );
  addSamples(synthesiseVoice(midiPitch, 4096));
  return pitches;
}

function createCases(samples: SampleFiles): Record<string, () => unknown> {
  const cases: Record<string, () => unknown> = {
    'export MusicXML': () => exportMusicXml(transposeScore(chorale, 3)),
    'export MIDI': () => Array.from(exportMidi(hymns[1])),
    'export solfa': () => exportSolfa(chorale),
    'parse typed solfa': () => parseSolfa(exportSolfa(chorale)),
    'parse solfa with mistakes': () => parseSolfa('d : r.m | s₁ :- | d’ : x'),
    'edit notes': () => [
      movePitch(chorale, POSITION, 'step', 1),
      splitIntoTriplet(chorale, POSITION),
      insertNote(chorale, POSITION),
      deleteNote(chorale, POSITION),
      shiftWords(chorale, POSITION, 0, 1),
      setTimeSignature(chorale, '6/8'),
      changeDoh(chorale, { tonic: 2, mode: 'major' }),
    ],
    'hyphenate words': () =>
      Object.entries(TEXTS_BY_LANGUAGE).map(([language, text]) =>
        hyphenateText(text, language),
      ),
    'set verses': () => setTypedVerses(chorale, [TEXTS_BY_LANGUAGE.yo], 'yo'),
    'lay out pages as SVG': () => Promise.all(NOTATIONS.map(printChorale)),
    'schedule playback': () => createSchedule(chorale, -2),
    'track live pitch': () => [45, 60.3, 79].map(trackPitch),
    'search hymns': () =>
      HYMN_QUERIES.map(query => searchHymns(hymns.map(summariseHymn), query)),
    'unpack a hymn': () => unpackHymn(packHymn(hymns[0])),
  };
  for (const sample of samples.scores) {
    cases[`import ${sample.name}`] = () => importSample(sample);
  }
  for (const sample of samples.media) {
    cases[`read the duration of ${sample.name}`] = () => readDuration(sample);
  }
  return cases;
}

/** Returns each case's result as JSON, by the case's name. */
export async function runParityCases(
  samples: SampleFiles,
): Promise<Record<string, string>> {
  const results: Record<string, string> = {};
  for (const [name, runCase] of Object.entries(createCases(samples))) {
    results[name] = JSON.stringify(await runCase(), null, 1);
  }
  return results;
}
