import { sumBy } from '../../arithmetic';
import { flowVerses } from '../../lyrics/flow';
import { getSyllables, getVerseCount } from '../../lyrics/syllables';
import { splitVerse } from '../../lyrics/verseSyntax';
import type { TitledScore } from '../../sheet';
import { IMPORT_LIMITS, MAX_TEXT_LENGTH } from '../limits';
import { createHeadings } from '../reduction/headings';
import type { SolfaDocument } from './document';
import { createPartNotes, getTypedOctaveShift } from './partNotes';
import {
  createSharedBars,
  extendEndings,
  type WrittenPart,
} from './sharedBars';

const MAX_VERSE_COUNT = IMPORT_LIMITS.tooManyVerses.maximum;

/** Returns the music and headings, without the words under the notes. */
export function createScore(
  { headings, credits, extraVerses }: SolfaDocument,
  parts: WrittenPart[],
): TitledScore {
  const { title = '', lyricsLang = 'en', generatedParts = [] } = headings;
  const { key, timeSig } = parts[0].bars[0];
  const bars = extendEndings(createSharedBars(parts));
  return {
    ...createHeadings({ ...headings, title, lyricsLang, credits, extraVerses }),
    keyTonic: key.tonic,
    mode: key.mode,
    keyFifths: key.fifths,
    keyCandidates: [],
    timeSig,
    bars,
    parts: parts.map(part => ({
      name: part.name,
      generated: generatedParts.includes(part.name),
      notes: createPartNotes(
        part.bars,
        bars,
        getTypedOctaveShift(part.name, headings.isLowMelody),
      ),
    })),
  };
}

export function exceedsMusicLimits({ bars, parts }: TitledScore): boolean {
  const noteCount = sumBy(parts, part => part.notes.length);
  return (
    bars.length > IMPORT_LIMITS.tooManyBars.maximum ||
    noteCount > IMPORT_LIMITS.tooManyNotes.maximum
  );
}

/** Returns undefined when the words need more verses than a sheet can hold. */
export function setVerses(
  score: TitledScore,
  texts: string[],
): TitledScore | undefined {
  const verses = texts.map(text => splitVerse(text, score.lyricsLang));
  if (verses.flat(2).length > score.parts[0].notes.length * MAX_VERSE_COUNT) {
    return undefined;
  }
  const flowed = flowVerses(score, verses);
  const fits =
    getVerseCount(flowed) <= MAX_VERSE_COUNT &&
    flowed.parts[0].notes
      .flatMap(getSyllables)
      .every(syllable => syllable.length <= MAX_TEXT_LENGTH);
  return fits ? flowed : undefined;
}
