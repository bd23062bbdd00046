import isEqual from 'fast-deep-equal';
import { getMetricOffsetTicks } from '../metre';
import { replaceFields } from '../replaceFields';
import type { Bar, Key, Score } from '../score';
import { convertTicksToBeats, getBarSpans } from '../time';

/**
 * A run of bars with no sign between them, all full except the last. Notes
 * reflow only inside their section, so every sign stays with its music.
 */
export interface Section {
  durationTicks: number;
  barTicks: number;
  timeSig: string;
  key: Key;
  /** The section leads up to a downbeat, so a partial bar comes first. */
  isPickup: boolean;
  endings?: number[];
  startSigns: Pick<Bar, 'repeatStart' | 'segno'>;
  endSigns: Pick<Bar, 'repeatEnd' | 'fine' | 'jump'>;
}

/** Whether a sign, an ending or a change of signature stands between the two. */
export function hasSignBetween(first: Section, second: Section): boolean {
  const { repeatEnd, fine, jump } = first.endSigns;
  const { repeatStart, segno } = second.startSigns;
  return (
    Boolean(repeatEnd || fine || jump || repeatStart || segno) ||
    first.timeSig !== second.timeSig ||
    first.key !== second.key ||
    first.endings?.join() !== second.endings?.join()
  );
}

/** Joins each pair of neighbours for which `shouldJoin` holds. */
export function joinSections(
  sections: Section[],
  shouldJoin: (first: Section, second: Section) => boolean,
): Section[] {
  const joined: Section[] = [];
  for (const section of sections) {
    const last: Section | undefined = joined[joined.length - 1];
    if (last && shouldJoin(last, section)) {
      last.durationTicks += section.durationTicks;
      last.endSigns = section.endSigns;
    } else {
      joined.push({ ...section });
    }
  }
  return joined;
}

export function readSections(score: Score): Section[] {
  const barSpans = getBarSpans(score);
  const barSections = barSpans.map(
    ({ bar, timeSig, fullBarTicks, key, startTick, endTick }, index) => ({
      durationTicks: endTick - startTick,
      barTicks: Math.max(fullBarTicks, endTick - startTick),
      timeSig,
      key,
      isPickup: getMetricOffsetTicks(barSpans, index) > 0,
      endings: bar.endings,
      startSigns: { repeatStart: bar.repeatStart, segno: bar.segno },
      endSigns: { repeatEnd: bar.repeatEnd, fine: bar.fine, jump: bar.jump },
    }),
  );
  return joinSections(
    barSections,
    (first, second) =>
      first.durationTicks % first.barTicks === 0 &&
      first.barTicks === second.barTicks &&
      !second.isPickup &&
      !hasSignBetween(first, second),
  );
}

function getBarLengths({
  durationTicks,
  barTicks,
  isPickup,
}: Section): number[] {
  const full = new Array<number>(Math.floor(durationTicks / barTicks)).fill(
    barTicks,
  );
  const partial =
    durationTicks % barTicks > 0 ? [durationTicks % barTicks] : [];
  return isPickup ? [...partial, ...full] : [...full, ...partial];
}

function createSectionBars(
  section: Section,
  previous: Section,
  firstNumber: number,
): Bar[] {
  const { timeSig, key, endings, startSigns, endSigns } = section;
  const bars: Bar[] = getBarLengths(section).map((ticks, index) => ({
    number: firstNumber + index,
    durationBeats: convertTicksToBeats(ticks),
    ...(endings && { endings }),
  }));
  bars[0] = replaceFields(bars[0], {
    ...startSigns,
    timeSig: timeSig === previous.timeSig ? undefined : timeSig,
    key: key === previous.key ? undefined : key,
  });
  bars[bars.length - 1] = replaceFields(bars[bars.length - 1], endSigns);
  return bars;
}

function shareUnchangedBars(bars: Bar[], oldBars: Bar[]): Bar[] {
  const shared = bars.map((bar, index) =>
    isEqual(bar, oldBars[index]) ? oldBars[index] : bar,
  );
  const isUnchanged =
    shared.length === oldBars.length &&
    shared.every((bar, index) => bar === oldBars[index]);
  return isUnchanged ? oldBars : shared;
}

/** Returns 0 when the score would start with a pickup, and else 1. */
export function getFirstBarNumber([first]: Section[]): number {
  return first.isPickup && first.durationTicks % first.barTicks > 0 ? 0 : 1;
}

/** Replaces the bars and opening signatures. The caller must bar the parts again. */
export function writeSections<S extends Score>(
  score: S,
  sections: Section[],
  firstBarNumber: number,
): S {
  const [first] = sections;
  let nextNumber = firstBarNumber;
  const bars = sections.flatMap((section, index) => {
    const sectionBars = createSectionBars(
      section,
      sections[index - 1] ?? section,
      nextNumber,
    );
    nextNumber += sectionBars.length;
    return sectionBars;
  });
  return {
    ...score,
    keyTonic: first.key.tonic,
    mode: first.key.mode,
    keyFifths: first.key.fifths,
    timeSig: first.timeSig,
    bars: shareUnchangedBars(bars, score.bars),
  };
}
