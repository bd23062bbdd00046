import type {
  ParsedNote,
  ParsedRest,
  ParsedVoice,
  TickRange,
} from '../parsedScore';
import { readPitch, type Transposition } from './attributes';
import type { LyricReader } from './LyricReader';
import { findChild, findChildren, type XmlElement } from './xml';

function listNotations(note: XmlElement): XmlElement[] {
  return findChildren(note, 'notations').flatMap(
    notations => notations.children,
  );
}

function isTieStart({ name, attributes }: XmlElement): boolean {
  return (name === 'tie' || name === 'tied') && attributes.type === 'start';
}

function isFermata(notation: XmlElement): boolean {
  return notation.name === 'fermata';
}

function endsLine(lyric: XmlElement): boolean {
  return lyric.children.some(
    ({ name }) => name === 'end-line' || name === 'end-paragraph',
  );
}

/** Collects the `<note>` elements of one voice on one staff. */
export class VoiceReader implements ParsedVoice {
  readonly notes: ParsedNote[] = [];
  readonly rests: ParsedRest[] = [];

  private readonly lyricReader: LyricReader;
  /** The index in `notes` at which each open slur starts, by its number. */
  private readonly slurStartIndexes = new Map<string, number>();
  private chordStartIndex = 0;

  constructor(lyricReader: LyricReader) {
    this.lyricReader = lyricReader;
  }

  addRest(element: XmlElement, { startTick, endTick }: TickRange): ParsedRest {
    const rest = {
      startTick,
      endTick,
      fermata: listNotations(element).some(isFermata),
      lineEnd: findChildren(element, 'lyric').some(endsLine),
    };
    if (element.attributes['print-object'] !== 'no') {
      this.rests.push(rest);
    }
    return rest;
  }

  addNote(
    element: XmlElement,
    pitch: XmlElement,
    { startTick, endTick }: TickRange,
    transposition: Transposition,
  ): ParsedNote {
    if (!findChild(element, 'chord')) {
      this.chordStartIndex = this.notes.length;
    }
    const notations = listNotations(element);
    const lyrics = findChildren(element, 'lyric');
    const { midiPitch, spelling } = readPitch(pitch, transposition);
    const chordHead: ParsedNote | undefined = this.notes[this.chordStartIndex];
    const note = {
      startTick,
      endTick,
      midiPitch,
      spelling,
      tie: element.children.some(isTieStart) || notations.some(isTieStart),
      slur: false,
      fermata: chordHead?.fermata || notations.some(isFermata),
      lineEnd: chordHead?.lineEnd || lyrics.some(endsLine),
      syllables: chordHead?.syllables ?? this.lyricReader.readSyllables(lyrics),
      isCue: findChild(element, 'cue') !== undefined,
    };
    this.notes.push(note);
    notations
      .filter(notation => notation.name === 'slur')
      .forEach(slur => this.applySlur(slur));
    return note;
  }

  private applySlur({ attributes: { type, number = '1' } }: XmlElement): void {
    const startIndex =
      this.slurStartIndexes.get(number) ?? this.chordStartIndex;
    if (type === 'start') {
      this.slurStartIndexes.set(number, this.chordStartIndex);
    } else if (type === 'stop' && startIndex < this.chordStartIndex) {
      this.notes
        .slice(startIndex, this.chordStartIndex)
        .forEach(note => (note.slur = true));
      this.slurStartIndexes.delete(number);
    }
  }
}
