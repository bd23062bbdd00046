import { assertWithinLimit } from '../limits';
import type { ParsedNote } from '../parsedScore';
import { stripVerseNumber } from '../verseNumbers';
import { decodeAbcText } from './text';

interface Slot {
  chord: ParsedNote[];
  barIndex: number;
}

/** A syllable with its hyphen, or one alignment symbol. */
const LYRIC_TOKEN_PATTERN = /(?:\\.|[^ \t\n\-_*|\\])+-?|[-_*|\n]/g;

function takesSlot(token: string): boolean {
  return token !== '|' && token !== '\n';
}

function decodeSyllable(token: string): string {
  const text = token.replace(/\\.|~/g, symbol =>
    symbol === '~' ? ' ' : symbol,
  );
  return stripVerseNumber(decodeAbcText(text));
}

/** Sets the syllables of `w:` lines under the notes of one voice. */
export class LyricAligner {
  private readonly slots: Slot[] = [];
  private readonly lineEndChords: ParsedNote[][] = [];
  private musicLineStartIndex = 0;
  /** The slots that the current group of `w:` lines covers. */
  private startIndex = 0;
  private endIndex = 0;
  private verseIndex = 0;
  private isMusicContinued = false;
  private isTypedByPhrase = false;

  addChord(chord: ParsedNote[], barIndex: number): void {
    this.slots.push({ chord, barIndex });
  }

  /** `isContinued` tells whether the line ends with a backslash. */
  startMusicLine(isContinued: boolean): void {
    if (!this.isMusicContinued) {
      this.musicLineStartIndex = this.slots.length;
    }
    this.isMusicContinued = isContinued;
  }

  addVerseLine(text: string): void {
    const tokens: string[] = text.match(LYRIC_TOKEN_PATTERN) ?? [];
    const slotCount = tokens.filter(takesSlot).length;
    this.selectSlots(slotCount);
    const isOverfull = slotCount > this.endIndex - this.startIndex;
    const hasDetachedVerseNumber =
      isOverfull && stripVerseNumber(tokens[0]) === '';
    this.alignTokens([...tokens.slice(hasDetachedVerseNumber ? 1 : 0), '\n']);
    this.isTypedByPhrase ||= this.isMusicContinued || text.includes('\n');
  }

  /**
   * A `w:` line usually ends with the printed system. It ends a line of the poem
   * only where the author has broken the source without breaking the system.
   */
  markLineEnds(): void {
    if (this.isTypedByPhrase) {
      this.lineEndChords.flat().forEach(note => (note.lineEnd = true));
    }
  }

  /** Words go under the last line of music, or under all unset notes if they need more room. */
  private selectSlots(slotCount: number): void {
    if (this.endIndex === this.slots.length) {
      this.verseIndex++;
      assertWithinLimit('tooManyVerses', this.verseIndex + 1);
      return;
    }
    const lineStartIndex = Math.max(this.musicLineStartIndex, this.endIndex);
    const overflowCount = slotCount - (this.slots.length - lineStartIndex);
    const earlierCount = lineStartIndex - this.endIndex;
    this.startIndex =
      overflowCount > earlierCount / 2 ? this.endIndex : lineStartIndex;
    this.endIndex = this.slots.length;
    this.verseIndex = 0;
  }

  private alignTokens(tokens: string[]): void {
    let index = this.startIndex;
    let sungChord: ParsedNote[] = [];
    for (const token of tokens) {
      if (token === '\n') {
        if (this.verseIndex === 0) {
          this.lineEndChords.push(sungChord);
        }
      } else if (token === '|') {
        index = this.findBarStart(index);
      } else if (index < this.endIndex) {
        if (token === '_') {
          this.slots[index - 1]?.chord.forEach(note => (note.slur = true));
        } else if (token === '-') {
          this.continueWord(sungChord);
        } else if (token !== '*') {
          sungChord = this.slots[index].chord;
          this.setSyllable(sungChord, decodeSyllable(token));
        }
        index++;
      }
    }
  }

  private findBarStart(fromIndex: number): number {
    let index = fromIndex;
    while (
      index > this.startIndex &&
      index < this.endIndex &&
      this.slots[index].barIndex === this.slots[index - 1].barIndex
    ) {
      index++;
    }
    return index;
  }

  private continueWord(chord: ParsedNote[]): void {
    const syllable = chord[0]?.syllables?.[this.verseIndex];
    if (syllable && !syllable.endsWith('-')) {
      this.setSyllable(chord, `${syllable}-`);
    }
  }

  private setSyllable(chord: ParsedNote[], syllable: string): void {
    const syllables = chord[0].syllables ?? [];
    while (syllables.length < this.verseIndex) {
      syllables.push('');
    }
    syllables[this.verseIndex] = syllable;
    chord.forEach(note => (note.syllables = syllables));
  }
}
