import type { TitledScore } from '../../sheet';
import type { ParsedScore } from '../parsedScore';

const DEFAULT_TEMPO_BPM = 100;
const MIN_TEMPO_BPM = 20;
const MAX_TEMPO_BPM = 400;
const UNDETERMINED_LANGUAGE = 'und';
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

/** Returns everything of a score that is not notes or bars, with defaults filled in. */
export function createHeadings(parsed: ParsedScore): Headings {
  const { title, tune, metre, extraVerses } = parsed;
  const credits = [...new Set(parsed.credits.filter(Boolean))];
  const tempoBpm = Math.round(parsed.tempoBpm || DEFAULT_TEMPO_BPM);
  return {
    title,
    ...(tune && { tune }),
    ...(metre && { metre }),
    ...(credits.length > 0 && { credits }),
    ...(extraVerses.length > 0 && { extraVerses }),
    tempoBpm: Math.min(Math.max(tempoBpm, MIN_TEMPO_BPM), MAX_TEMPO_BPM),
    lyricsLang: parsed.lyricsLang ?? UNDETERMINED_LANGUAGE,
  };
}

/** Returns every text of a score, the sung words before the credits. */
export function listTexts(score: TitledScore): string[] {
  const syllables = score.parts.flatMap(part =>
    part.notes.flatMap(note =>
      [note.syllable ?? ''].concat(note.laterSyllables ?? []),
    ),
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
