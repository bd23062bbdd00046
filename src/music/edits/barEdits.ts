/** Whole-sheet fixes that draw the bar lines again. */
import type { Score } from '../score';
import { convertBeatsToTicks, getFullBarTicks } from '../time';
import { readPassage, type Passage } from './passage';
import { reflowScore, resizeScore } from './reflow';
import { MIN_NOTE_TICKS } from './rhythmEdits';
import {
  hasSignBetween,
  joinSections,
  readSections,
  type Section,
} from './sections';
import { setTempo } from './sheetEdits';
import type { Timed } from './timeline';

export const COMMON_TIME_SIGNATURES = [
  '2/4',
  '3/4',
  '4/4',
  '6/8',
  '2/2',
  '3/2',
  '4/2',
  '6/4',
  '9/8',
  '12/8',
];

export function getPickupTicks(score: Score): number {
  const [firstBar] = score.bars;
  return firstBar.number === 0
    ? convertBeatsToTicks(firstBar.durationBeats)
    : 0;
}

/** Cuts off the start of a section that lies `leadTicks` before a downbeat. */
function splitAtDownbeat(section: Section, leadTicks: number): Section[] {
  if (leadTicks === 0 || leadTicks >= section.durationTicks) {
    return [{ ...section, isPickup: leadTicks > 0 }];
  }
  const durationTicks = section.durationTicks - leadTicks;
  return [
    { ...section, durationTicks: leadTicks, isPickup: true, endSigns: {} },
    { ...section, durationTicks, isPickup: false, startSigns: {} },
  ];
}

/**
 * Draws regular bar lines through `downbeatTick`. A sign that falls between
 * two of them splits its bar, and a change of time signature starts a new bar.
 */
function alignSections(sections: Section[], downbeatTick: number): Section[] {
  const joined = joinSections(
    sections,
    (first, second) => !hasSignBetween(first, second),
  );
  let startTick = 0;
  let originTick = downbeatTick;
  return joined.flatMap((section, index) => {
    if (index > 0 && section.timeSig !== joined[index - 1].timeSig) {
      originTick = startTick;
    }
    const barTicks = getFullBarTicks(section.timeSig);
    const leadTicks =
      (((originTick - startTick) % barTicks) + barTicks) % barTicks;
    startTick += section.durationTicks;
    return splitAtDownbeat({ ...section, barTicks }, leadTicks);
  });
}

function removeSilentPickup<S extends Score>(score: S): S {
  const isSilent = score.parts.every(part =>
    part.notes.every(note => note.bar > 0 || note.midiPitch === null),
  );
  const pickupTicks = getPickupTicks(score);
  return pickupTicks > 0 && score.bars.length > 1 && isSilent
    ? resizeScore(score, readPassage(score, 0), pickupTicks, -pickupTicks)
    : score;
}

function rebarScore<S extends Score>(
  score: S,
  sections: Section[],
  passage: Passage,
  downbeatTick: number,
): S {
  // A last bar that leads back to a pickup must stay short.
  const { repeatEnd, jump } = sections[sections.length - 1].endSigns;
  return removeSilentPickup(
    reflowScore(score, alignSections(sections, downbeatTick), passage, {
      completesLastBar: !repeatEnd && !jump,
    }),
  );
}

/** Moves the bar lines so that one stands at `tick`; the music before bar one is the pickup. */
export function setDownbeat<S extends Score>(score: S, tick: number): S {
  return rebarScore(score, readSections(score), readPassage(score, 0), tick);
}

/** Replaces the opening time signature, as far as the first change of time. */
export function setTimeSignature<S extends Score>(
  score: S,
  timeSig: string,
): S {
  if (timeSig === score.timeSig) {
    return score;
  }
  let isOpening = true;
  const sections = readSections(score).map(section => {
    isOpening &&= section.timeSig === score.timeSig;
    return isOpening ? { ...section, timeSig } : section;
  });
  return rebarScore(
    score,
    sections,
    readPassage(score, 0),
    getPickupTicks(score),
  );
}

function scaleAll<Item extends Timed>(items: Item[], factor: number): Item[] {
  return items.map(item => ({
    ...item,
    durationTicks: item.durationTicks * factor,
  }));
}

export function canHalveLengths(score: Score): boolean {
  return score.parts.every(part =>
    part.notes.every(note => {
      const halfTicks = convertBeatsToTicks(note.durationBeats) / 2;
      return Number.isInteger(halfTicks) && halfTicks >= MIN_NOTE_TICKS;
    }),
  );
}

/** Halves or doubles every length, and the tempo with it, so the music sounds the same. */
export function scaleLengths<S extends Score>(score: S, factor: 0.5 | 2): S {
  if (factor < 1 && !canHalveLengths(score)) {
    return score;
  }
  const passage = readPassage(score, 0);
  return rebarScore(
    setTempo(score, score.tempoBpm * factor),
    scaleAll(readSections(score), factor),
    { ...passage, lines: passage.lines.map(line => scaleAll(line, factor)) },
    getPickupTicks(score) * factor,
  );
}
