import { stripVerseNumber } from '../verseNumbers';
import { decodeAbcText } from './text';

/** Groups `W:` lines into stanzas. An empty line or a verse number starts a new one. */
export function groupStanzas(fieldTexts: string[]): string[] {
  const stanzas: string[][] = [[]];
  for (const line of fieldTexts.map(decodeAbcText)) {
    const words = stripVerseNumber(line);
    if (line === '' || words !== line) {
      stanzas.push([]);
    }
    if (words !== '') {
      stanzas[stanzas.length - 1].push(words);
    }
  }
  return stanzas
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'));
}
