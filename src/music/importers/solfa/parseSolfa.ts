/** Reads the text format of docs/typed-solfa.md. */
import { flowVerses } from '../../lyrics/flow';
import { getVerseCount } from '../../lyrics/syllables';
import { splitVerse } from '../../lyrics/verseSyntax';
import type { TitledScore } from '../../sheet';
import { IMPORT_LIMITS } from '../limits';
import { readDocument, type SolfaDocument } from './document';
import type { Headings } from './headings';
import { createPartNotes, getTypedOctaveShift } from './partNotes';
import { groupRowsByPart, inferRowLayouts, type RowLayout } from './partRows';
import type { SolfaProblem } from './problems';
import { inferTimeSignatures } from './segments';
import {
  createSharedBars,
  extendEndings,
  findBarProblems,
  type WrittenPart,
} from './sharedBars';
import { readBars } from './writtenBars';
import { readPulses } from './writtenPulses';

export const MAX_SOLFA_CHARACTERS = 100_000;
const DEFAULT_TEMPO_BPM = 96;

/** One answer to each question that the text can leave open. */
export interface SolfaReading {
  timeSig: string;
  rowLayout: RowLayout;
}

export interface SolfaResult {
  /** The music as far as it can be read, even when there are problems. */
  score?: TitledScore;
  /** In text order. Without a score there is at least one. */
  problems: SolfaProblem[];
  headings: Headings;
  /** The possible readings, likeliest first. Two entries mean an open question. */
  timeSigs: string[];
  rowLayouts: RowLayout[];
}

function createScore(
  { headings, credits, verses, extraVerses }: SolfaDocument,
  parts: WrittenPart[],
): TitledScore {
  const { title = '', tune, metre, lyricsLang = 'en' } = headings;
  const { key, timeSig } = parts[0].bars[0];
  const bars = extendEndings(createSharedBars(parts));
  const score: TitledScore = {
    title,
    ...(tune && { tune }),
    ...(metre && { metre }),
    ...(credits.length > 0 && { credits }),
    ...(extraVerses.length > 0 && { extraVerses }),
    keyTonic: key.tonic,
    mode: key.mode,
    keyFifths: key.fifths,
    keyCandidates: [],
    timeSig,
    tempoBpm: headings.tempoBpm ?? DEFAULT_TEMPO_BPM,
    lyricsLang,
    bars,
    parts: parts.map(part => ({
      name: part.name,
      generated: headings.generatedParts?.includes(part.name) ?? false,
      notes: createPartNotes(
        part.bars,
        bars,
        getTypedOctaveShift(part.name, headings.isLowMelody),
      ),
    })),
  };
  return flowVerses(
    score,
    verses.map(verse => splitVerse(verse, lyricsLang)),
  );
}

function chooseReading<Value>(possible: Value[], preferred?: Value): Value {
  return possible.find(value => value === preferred) ?? possible[0];
}

function createEmptyResult(
  code: 'textTooLong' | 'noNotes',
  headings: Headings = {},
): SolfaResult {
  const problems = [{ code, range: { start: 0, end: 0 } }];
  return { problems, headings, timeSigs: [], rowLayouts: [] };
}

/** Never throws. `preferred` applies only where the text leaves the question open. */
export function parseSolfa(
  text: string,
  preferred: Partial<SolfaReading> = {},
): SolfaResult {
  if (text.length > MAX_SOLFA_CHARACTERS) {
    return createEmptyResult('textTooLong');
  }
  const document = readDocument(text);
  const { blocks, headings } = document;
  const rowLayouts = blocks.length > 0 ? inferRowLayouts(blocks) : [];
  const rowLayout = chooseReading(rowLayouts, preferred.rowLayout);
  const partPulses = groupRowsByPart(blocks, rowLayout)
    .map(([name, rows]) => ({ name, pulses: readPulses(rows) }))
    .filter(({ pulses }) => pulses.length > 0);
  if (partPulses.length === 0) {
    return createEmptyResult('noNotes', headings);
  }
  const timeSigs = headings.timeSig
    ? [headings.timeSig]
    : inferTimeSignatures(partPulses[0].pulses);
  const timeSig = chooseReading(timeSigs, preferred.timeSig);
  const parts = partPulses.map(({ name, pulses }) => ({
    name,
    bars: readBars(pulses, timeSig),
  }));
  const score = createScore(document, parts);
  if (
    score.bars.length > IMPORT_LIMITS.tooManyBars.maximum ||
    getVerseCount(score) > IMPORT_LIMITS.tooManyVerses.maximum
  ) {
    return createEmptyResult('textTooLong', headings);
  }
  const problems = [
    ...document.problems,
    ...findBarProblems(parts, score.bars),
  ];
  const isSilent = score.parts.every(part =>
    part.notes.every(note => note.midiPitch === null),
  );
  if (isSilent && problems.length === 0) {
    return createEmptyResult('noNotes', headings);
  }
  problems.sort((a, b) => a.range.start - b.range.start);
  return { score, problems, headings, timeSigs, rowLayouts };
}
