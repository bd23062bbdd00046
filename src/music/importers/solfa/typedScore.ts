import { sumBy } from '../../arithmetic';
import type { TitledScore } from '../../sheet';
import { IMPORT_LIMITS } from '../limits';
import { createHeadings } from '../reduction/headings';
import type { SolfaDocument } from './document';
import { createPartNotes, getTypedOctaveShift } from './partNotes';
import {
  createSharedBars,
  extendEndings,
  type WrittenPart,
} from './sharedBars';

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
