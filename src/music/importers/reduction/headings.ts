import { getSyllables } from '../../lyrics/syllables';
import type { TitledScore } from '../../sheet';
import { clampTempo } from '../../time';
import { MAX_TEXT_LENGTH } from '../limits';
import type { ParsedScore } from '../parsedScore';

const DEFAULT_TEMPO_BPM = 100;
export const UNDETERMINED_LANGUAGE = 'und';
const LANGUAGE_TAG_PATTERN = /^[a-z\d-]{2,35}$/i;
const MAX_LIST_LENGTH = 100;
const MAX_STANZA_LENGTH = 10000;
const REPLACEMENT_CHARACTER = '\ufffd';

type Headings = Pick<
  TitledScore,
  | 'title'
  | 'tune'
  | 'metre'
  | 'credits'
  | 'tempoBpm'
  | 'lyricsLang'
  | 'extraVerses'
>;

function limitTexts(texts: string[], maxLength: number): string[] {
  return texts
    .filter(Boolean)
    .slice(0, MAX_LIST_LENGTH)
    .map(text => text.slice(0, maxLength));
}

/** Returns everything of a score that is not notes or bars, with defaults filled in. */
export function createHeadings(
  parsed: Pick<ParsedScore, keyof Headings>,
): Headings {
  const { lyricsLang = '' } = parsed;
  const [title, tune, metre] = [parsed.title, parsed.tune, parsed.metre].map(
    (text = '') => text.slice(0, MAX_TEXT_LENGTH),
  );
  const credits = limitTexts([...new Set(parsed.credits)], MAX_TEXT_LENGTH);
  const extraVerses = limitTexts(parsed.extraVerses, MAX_STANZA_LENGTH);
  return {
    title,
    ...(tune && { tune }),
    ...(metre && { metre }),
    ...(credits.length > 0 && { credits }),
    ...(extraVerses.length > 0 && { extraVerses }),
    tempoBpm: clampTempo(parsed.tempoBpm || DEFAULT_TEMPO_BPM),
    lyricsLang: LANGUAGE_TAG_PATTERN.test(lyricsLang)
      ? lyricsLang
      : UNDETERMINED_LANGUAGE,
  };
}

/** Returns every text of a score, the sung words before the credits. */
function listTexts(score: TitledScore): string[] {
  const syllables = score.parts.flatMap(part =>
    part.notes.flatMap(getSyllables),
  );
  return [score.title].concat(
    syllables,
    score.extraVerses ?? [],
    score.credits ?? [],
  );
}

/** Returns the first text in which decoding replaced a character. */
export function findUnreadableText(score: TitledScore): string | undefined {
  return listTexts(score).find(text => text.includes(REPLACEMENT_CHARACTER));
}
