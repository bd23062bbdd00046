import { VERSE_NUMBER_PATTERN, type Line } from './lines';

export const EXTRA_VERSES_LABEL = 'More verses:';
const REFRAIN_LABEL_PATTERN = /^\(?(?:chorus|refrain|ref|cho)(?:[.:)]+\s*|$)/i;

export interface Words {
  /** To be set under the notes. The first verse ends with the refrain. */
  verses: string[];
  /** To be printed as stanzas only. */
  extraVerses: string[];
}

/** Whether the line only announces a stanza, as "Chorus" and "Verse 2" do. */
export function isStanzaLabel(text: string): boolean {
  return [VERSE_NUMBER_PATTERN, REFRAIN_LABEL_PATTERN].some(
    pattern => pattern.exec(text)?.[0] === text,
  );
}

/**
 * Collects the lines of each verse. Unnumbered words after a row continue the
 * first verse, and after a blank line they begin the next one.
 */
function collectVerses(lines: Line[]): string[] {
  const verses: string[][] = [[]];
  const refrains: string[][] = [];
  let stanza: string[] | undefined;
  let followsRow = true;
  for (const { kind, text } of lines) {
    if (kind !== 'words') {
      followsRow ||= kind === 'row';
      stanza = stanza?.length === 0 ? stanza : undefined;
      continue;
    }
    const number = VERSE_NUMBER_PATTERN.exec(text);
    const refrainLabel = REFRAIN_LABEL_PATTERN.exec(text);
    if (refrainLabel) {
      stanza = [];
      refrains.push(stanza);
    } else if (number || !stanza) {
      const nextIndex = followsRow ? 0 : verses.length;
      const index = number ? Number(number[1] ?? number[2]) - 1 : nextIndex;
      verses[index] ??= [];
      stanza = verses[index];
    }
    const words = text.slice((number ?? refrainLabel)?.[0].length);
    if (words !== '') {
      stanza.push(words);
    }
    followsRow = false;
  }
  verses[0].push(...new Set(refrains.map(refrain => refrain.join('\n'))));
  return verses.map(verse => verse.join('\n').trim()).filter(Boolean);
}

export function readWords(lines: Line[]): Words {
  const labelIndex = lines.findIndex(line => line.text === EXTRA_VERSES_LABEL);
  if (labelIndex < 0) {
    return { verses: collectVerses(lines), extraVerses: [] };
  }
  return {
    verses: collectVerses(lines.slice(0, labelIndex)),
    extraVerses: collectVerses(lines.slice(labelIndex + 1)),
  };
}
