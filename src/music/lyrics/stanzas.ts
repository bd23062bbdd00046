/** Stanzas as people type and paste them, with labels such as "2." and "Chorus:". */

const VERSE_LABEL_PATTERN =
  /^(?:[[(]?(?:verse|stanza|v)\.?\s*([1-9]\d?)[.:)\]]*|[[(]?([1-9]\d?)(?:\]?$|[.:)]))\s*/i;
const REFRAIN_LABEL_PATTERN =
  /^(?:\[(?:chorus|refrain) ?\d?\]:?$|\(?(?:chorus|refrain|ref|cho) ?\d?(?:[.:)]+\s*|$))/i;
/** "Verse" without a number, or a hymn number, only divides the text. */
const SEPARATOR_LINE_PATTERN = /^[[(]?(?:verse|stanza|\d{3,})[.:)\]]*$/i;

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

/** Splits `text` at blank lines and labels, and removes the labels. */
export function readStanzas(text: string): Stanza[] {
  const stanzas: Stanza[] = [{ text: '', isRefrain: false }];
  for (const rawLine of text.split('\n')) {
    const line = rawLine.trim().replace(SEPARATOR_LINE_PATTERN, '');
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
  const stanzas = readStanzas(text);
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
