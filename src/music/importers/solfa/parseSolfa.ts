/** Reads the text format of docs/typed-solfa.md. */
import type { TitledScore } from '../../sheet';
import { readDocument, type SolfaDocument } from './document';
import type { Headings } from './headings';
import { groupRowsByPart, inferRowLayouts, type RowLayout } from './partRows';
import type { BarLocation, SolfaProblem, WholeTextCode } from './problems';
import { addRepeatSigns } from './repeats';
import { inferTimeSignatures } from './segments';
import { setVerses } from './setVerses';
import {
  findBarProblems,
  listBarLocations,
  type WrittenPart,
} from './sharedBars';
import { createScore, exceedsMusicLimits } from './typedScore';
import { readBars } from './writtenBars';
import { readPulses } from './writtenPulses';

export const MAX_SOLFA_CHARACTERS = 50_000;
const MAX_LINE_CHARACTERS = 5_000;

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
  barLocations: BarLocation[];
  /** The possible readings, likeliest first. Two entries mean an open question. */
  timeSigs: string[];
  rowLayouts: RowLayout[];
}

export function chooseReading<Value>(
  possible: Value[],
  preferred?: Value,
): Value {
  return possible.find(value => value === preferred) ?? possible[0];
}

function createProblem(code: WholeTextCode): SolfaProblem {
  return { code, range: { start: 0, end: 0 } };
}

function createEmptyResult(
  code: WholeTextCode,
  headings: Headings,
): SolfaResult {
  const problems = [createProblem(code)];
  return { problems, headings, barLocations: [], timeSigs: [], rowLayouts: [] };
}

function createResult(
  document: SolfaDocument,
  parts: WrittenPart[],
  readings: Pick<SolfaResult, 'timeSigs' | 'rowLayouts'>,
): SolfaResult {
  const { headings } = document;
  const music = createScore(document, parts);
  if (exceedsMusicLimits(music)) {
    return createEmptyResult('textTooLong', headings);
  }
  const score = setVerses(music, document.versesByPart);
  const problems = [
    ...document.problems,
    ...findBarProblems(parts, music.bars),
    ...(score ? [] : [createProblem('tooManyWords')]),
  ].sort((a, b) => a.range.start - b.range.start);
  const isSilent = music.parts.every(part =>
    part.notes.every(note => note.midiPitch === null),
  );
  if (isSilent && problems.length === 0) {
    return createEmptyResult('noNotes', headings);
  }
  const barLocations = listBarLocations(parts, music.bars);
  return {
    ...readings,
    score: score ?? music,
    problems,
    headings,
    barLocations,
  };
}

/** Never throws. `preferred` applies only where the text leaves the question open. */
export function parseSolfa(
  text: string,
  preferred: Partial<SolfaReading> = {},
): SolfaResult {
  if (
    text.length > MAX_SOLFA_CHARACTERS ||
    text.split(/[\r\n]/).some(line => line.length > MAX_LINE_CHARACTERS)
  ) {
    return createEmptyResult('textTooLong', {});
  }
  const document = readDocument(text);
  const { blocks, headings } = document;
  const rowLayouts = blocks.length > 0 ? inferRowLayouts(blocks) : [];
  const rowLayout = chooseReading(rowLayouts, preferred.rowLayout);
  const partPulses = groupRowsByPart(blocks, rowLayout)
    .map(([name, rows]) => ({ name, pulses: readPulses(addRepeatSigns(rows)) }))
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
  return createResult(document, parts, { timeSigs, rowLayouts });
}
