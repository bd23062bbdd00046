import { getSyllables } from '../../lyrics/syllables';
import { getNormalNoteCount } from '../../noteValues';
import type { SpelledPitch } from '../../pitch';
import type { Note } from '../../score';
import { getWrittenTicks, type WrittenNote } from './writtenNotes';
import { createElement, createOptionalElement, type XmlNode } from './xml';

const TYPE_NAMES = [
  'breve',
  'whole',
  'half',
  'quarter',
  'eighth',
  '16th',
  '32nd',
  '64th',
];
const QUARTER_TYPE_INDEX = TYPE_NAMES.indexOf('quarter');

export interface NoteContext {
  ticksPerDivision: number;
  isTiedFromPrevious: boolean;
  lyrics: XmlNode[];
}

function getSyllabic(
  continuesPrevious: boolean,
  continuesInNext: boolean,
): string {
  if (continuesPrevious) {
    return continuesInNext ? 'middle' : 'end';
  }
  return continuesInNext ? 'begin' : 'single';
}

/** Returns the `<lyric>` elements of each note of a part. */
export function createLyrics(notes: Note[]): XmlNode[][] {
  const isWordOpenByVerse: boolean[] = [];
  return notes.map(note => {
    const lineEnd = note.lineEnd && createElement('end-line');
    const lyrics = getSyllables(note).flatMap((syllable, verseIndex) => {
      if (!syllable) {
        return [];
      }
      const syllabic = getSyllabic(
        isWordOpenByVerse[verseIndex],
        syllable.endsWith('-'),
      );
      isWordOpenByVerse[verseIndex] = syllable.endsWith('-');
      return createElement(
        'lyric',
        [
          createElement('syllabic', syllabic),
          createElement('text', syllable.replace(/-$/, '')),
          lineEnd,
        ],
        { number: verseIndex + 1 },
      );
    });
    return lineEnd && lyrics.length === 0
      ? [
          createElement(
            'lyric',
            [createElement('extend', [], { type: 'stop' }), lineEnd],
            { number: 1 },
          ),
        ]
      : lyrics;
  });
}

function createPitch({ letter, alteration, octave }: SpelledPitch): XmlNode {
  return createElement('pitch', [
    createElement('step', letter),
    alteration !== 0 && createElement('alter', alteration),
    createElement('octave', octave),
  ]);
}

function createNotations(
  written: WrittenNote,
  tieTypes: string[],
): XmlNode | undefined {
  const { tuplet, slurType } = written;
  return createOptionalElement('notations', [
    ...tieTypes.map(type => createElement('tied', [], { type })),
    slurType && createElement('slur', [], { type: slurType }),
    tuplet?.startTicks === written.startTicks &&
      createElement('tuplet', [], { type: 'start' }),
    tuplet?.endTicks === written.endTicks &&
      createElement('tuplet', [], { type: 'stop' }),
    written.isLast && written.note.fermata && createElement('fermata'),
  ]);
}

export function createNoteElement(
  written: WrittenNote,
  context: NoteContext,
): XmlNode {
  const { note, pitch, value, tuplet, isFirst, isLast } = written;
  const tieTypes = [
    ...(pitch && (!isFirst || context.isTiedFromPrevious) ? ['stop'] : []),
    ...(pitch && (!isLast || note.tie) ? ['start'] : []),
  ];
  return createElement('note', [
    pitch ? createPitch(pitch) : createElement('rest'),
    createElement(
      'duration',
      getWrittenTicks(written) / context.ticksPerDivision,
    ),
    ...tieTypes.map(type => createElement('tie', [], { type })),
    createElement('voice', 1),
    createElement('type', TYPE_NAMES[QUARTER_TYPE_INDEX + value.flagLevel]),
    value.isDotted && createElement('dot'),
    tuplet &&
      createElement('time-modification', [
        createElement('actual-notes', tuplet.number),
        createElement('normal-notes', getNormalNoteCount(tuplet)),
      ]),
    createNotations(written, tieTypes),
    ...(isFirst ? context.lyrics : []),
  ]);
}
