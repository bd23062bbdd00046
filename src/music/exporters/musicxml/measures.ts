import { getGreatestCommonDivisor } from '../../arithmetic';
import { getKeyFifths } from '../../key';
import type { Key, Part, Score } from '../../score';
import { getOctaveShift } from '../../solfa/naming';
import { getBarSpans, parseTimeSignature, TICKS_PER_QUARTER } from '../../time';
import {
  createClosingSigns,
  createOpeningSigns,
  createTempo,
} from './barSigns';
import { createLyrics, createNoteElement } from './noteElement';
import { getWrittenTicks, listWrittenNotes } from './writtenNotes';
import { createElement, createOptionalElement, type XmlNode } from './xml';

function createKey(key: Key): XmlNode {
  return createElement('key', [
    createElement('fifths', getKeyFifths(key)),
    createElement('mode', key.mode),
  ]);
}

function createTime(timeSig: string): XmlNode {
  const { numerator, denominator } = parseTimeSignature(timeSig);
  return createElement('time', [
    createElement('beats', numerator),
    createElement('beat-type', denominator),
  ]);
}

function createClef(part: Part, key: Key): XmlNode {
  const isBass = part.name === 'B';
  return createElement('clef', [
    createElement('sign', isBass ? 'F' : 'G'),
    createElement('line', isBass ? 4 : 2),
    !isBass &&
      getOctaveShift(part, key) > 0 &&
      createElement('clef-octave-change', -1),
  ]);
}

export function createMeasures(score: Score, part: Part): XmlNode[] {
  const barSpans = getBarSpans(score);
  const notesByBar = listWrittenNotes(part, barSpans);
  const lyricsByNote = createLyrics(part.notes);
  const ticksPerDivision = notesByBar
    .flat()
    .map(getWrittenTicks)
    .reduce(getGreatestCommonDivisor, TICKS_PER_QUARTER);

  return barSpans.map(({ bar, key, timeSig }, barIndex) => {
    const isFirstBar = barIndex === 0;
    const attributes = createOptionalElement('attributes', [
      isFirstBar &&
        createElement('divisions', TICKS_PER_QUARTER / ticksPerDivision),
      (isFirstBar || bar.key) && createKey(key),
      (isFirstBar || bar.timeSig) && createTime(timeSig),
      isFirstBar && createClef(part, key),
    ]);
    const notes = notesByBar[barIndex].map(written =>
      createNoteElement(written, {
        ticksPerDivision,
        isTiedFromPrevious: part.notes[written.noteIndex - 1]?.tie ?? false,
        lyrics: lyricsByNote[written.noteIndex],
      }),
    );
    return createElement(
      'measure',
      [
        attributes,
        ...createOpeningSigns(score.bars, barIndex),
        isFirstBar && part === score.parts[0] && createTempo(score.tempoBpm),
        ...notes,
        ...createClosingSigns(score.bars, barIndex),
      ],
      { number: bar.number, implicit: bar.number === 0 ? 'yes' : undefined },
    );
  });
}
