/** Stanzas as people type and paste them, with labels such as "2." and "Chorus:". */
import { blankChatMarkup, splitRepeatCount } from '../chatText';

const VERSE_LABEL_PATTERN =
  /^(?:[[(]?(?:verse|stanza|v)\.?\s*([1-9]\d?)[.:)\]]*|[[(]?([1-9]\d?)(?:\]?$|[.:)]))\s*/i;
const REFRAIN_LABEL_PATTERN =
  /^(?:\[(?:chorus|refrain) ?\d?\]:?$|\(?(?:chorus|refrain|ref|cho) ?\d?(?:[.:)]+\s*|$))/i;
const SECTION_NAME =
  '(?:verse|stanza|intro|pre-?chorus|bridge|interlude|vamp|tag|coda|ending|outro)';
/** A section's name, a reminder to sing the chorus or a hymn number only divides the text. */
const SECTION_LABEL_PATTERN = new RegExp(
  String.raw`^[[(]?(?:${SECTION_NAME}|(?:repeat|back to) (?:the )?(?:chorus|refrain)|\d{3,})[.:)\]]*$`,
  'i',
);
/** A section, or who sings it, before the first word or note of a line. */
export const SECTION_PREFIX_PATTERN = new RegExp(
  String.raw`^(?:${SECTION_NAME}|call|resp(?:onse)?|lead(?:er)?|all|choir) ?:\s*`,
  'i',
);

export interface StanzaLabel {
  /** Zero-based. Undefined for a refrain. */
  verseIndex?: number;
  /** The characters that the label takes, with the spaces after it. */
  length: number;
}

interface Stanza {
  text: string;
  isRefrain: boolean;
}

/** Returns the label with which the trimmed `line` starts, if it has one. */
export function readStanzaLabel(line: string): StanzaLabel | undefined {
  const verse = VERSE_LABEL_PATTERN.exec(line);
  if (verse) {
    return {
      verseIndex: Number(verse[1] ?? verse[2]) - 1,
      length: verse[0].length,
    };
  }
  const refrain = REFRAIN_LABEL_PATTERN.exec(line);
  return refrain ? { length: refrain[0].length } : undefined;
}

export function isSectionLabel(line: string): boolean {
  return SECTION_LABEL_PATTERN.test(line);
}

/** Whether the line only announces a stanza, as "Chorus" and "Verse 2" do. */
export function isStanzaLabel(line: string): boolean {
  return readStanzaLabel(line)?.length === line.length;
}

/** Returns the trimmed `line` as often as it is sung, with its label only once. */
export function repeatLine(line: string, repeatCount = 1): string[] {
  const words = line.slice(readStanzaLabel(line)?.length);
  return [line, ...Array<string>(words ? repeatCount - 1 : 0).fill(words)];
}

/** Leaves only what is sung, and the labels of the stanzas. */
function cleanPastedWords(text: string): string {
  return blankChatMarkup(text)
    .split('\n')
    .flatMap(rawLine => {
      const line = splitRepeatCount(rawLine.trim());
      const words = line.text.replace(SECTION_PREFIX_PATTERN, '');
      return repeatLine(words, line.repeatCount);
    })
    .join('\n');
}

/** Splits `text` at blank lines and labels, and removes the labels. */
export function readStanzas(text: string): Stanza[] {
  const stanzas: Stanza[] = [{ text: '', isRefrain: false }];
  for (const rawLine of text.split('\n')) {
    const line = rawLine.trim().replace(SECTION_LABEL_PATTERN, '');
    const label = readStanzaLabel(line);
    if (label || line === '') {
      stanzas.push({
        text: '',
        isRefrain: label !== undefined && label.verseIndex === undefined,
      });
    }
    stanzas[stanzas.length - 1].text += `${line.slice(label?.length)}\n`;
  }
  return stanzas
    .map(stanza => ({ ...stanza, text: stanza.text.trim() }))
    .filter(stanza => stanza.text !== '');
}

/**
 * Returns the verses of pasted `text`. A labelled refrain joins the first verse,
 * before it when the text opens with the refrain.
 */
export function splitIntoVerses(text: string): string[] {
  const stanzas = readStanzas(cleanPastedWords(text));
  const [firstVerse, ...laterVerses] = stanzas.filter(
    stanza => !stanza.isRefrain,
  );
  const openingTexts = stanzas
    .filter(stanza => stanza === firstVerse || stanza.isRefrain)
    .map(stanza => stanza.text);
  return [
    [...new Set(openingTexts)].join('\n'),
    ...laterVerses.map(verse => verse.text),
  ].filter(Boolean);
}
