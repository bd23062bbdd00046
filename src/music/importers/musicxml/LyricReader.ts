import { assertWithinLimit, IMPORT_LIMITS } from '../limits';
import { stripVerseNumber } from '../verseNumbers';
import { findChildren, getText, type XmlElement } from './xml';

/** Without an elision between them, several `<text>` elements are styled runs of one syllable. */
function readLyricPiece(element: XmlElement): string {
  if (element.name === 'elision') {
    return ' ';
  }
  return element.name === 'text' ? getText(element) : '';
}

function readSyllable(lyric: XmlElement): string {
  const text = stripVerseNumber(
    lyric.children.map(readLyricPiece).join('').replace(/\s+/g, ' ').trim(),
  );
  // Some programs write an extender or a lone hyphen as a syllable.
  if (/^[-_]*$/.test(text)) {
    return '';
  }
  const syllabic = getText(findChildren(lyric, 'syllabic').pop());
  const isWordContinued = syllabic === 'begin' || syllabic === 'middle';
  return isWordContinued && !text.endsWith('-') ? `${text}-` : text;
}

/** Sorts the `<lyric>` elements of one part into verses. */
export class LyricReader {
  private readonly unnumberedLabels: string[] = [];

  /** Returns one note's syllables by verse, or undefined when it has none. */
  readSyllables(lyrics: XmlElement[]): string[] | undefined {
    const syllables: string[] = [];
    for (const lyric of lyrics) {
      const syllable = readSyllable(lyric);
      if (syllable) {
        let verseIndex = this.getVerseIndex(
          lyric.attributes.number ?? lyric.attributes.name ?? '1',
        );
        while (syllables[verseIndex]) {
          verseIndex++;
        }
        assertWithinLimit('tooManyVerses', verseIndex + 1);
        syllables[verseIndex] = syllable;
      }
    }
    return syllables.length > 0
      ? Array.from(syllables, syllable => syllable ?? '')
      : undefined;
  }

  /** A label is any token: "2", Sibelius's "part1verse2", or a word that only its order ranks. */
  private getVerseIndex(label: string): number {
    const verseNumber = Number(/\d{1,3}$/.exec(label)?.[0]);
    if (
      verseNumber >= 1 &&
      verseNumber <= IMPORT_LIMITS.tooManyVerses.maximum
    ) {
      return verseNumber - 1;
    }
    if (/chorus|refrain/i.test(label)) {
      return 0;
    }
    if (!this.unnumberedLabels.includes(label)) {
      this.unnumberedLabels.push(label);
    }
    return this.unnumberedLabels.indexOf(label);
  }
}
