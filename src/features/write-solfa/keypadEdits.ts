/** What each key of the solfa keypad does to the text. */
import { DEFAULT_TIME_SIG } from '../../music/importers/signatures';
import {
  getTypedOctaveShift,
  getTypedPitch,
} from '../../music/importers/solfa/partNotes';
import type { Row } from '../../music/importers/solfa/slots';
import {
  MAX_OCTAVE_MARKS,
  type Token,
} from '../../music/importers/solfa/tokens';
import { readPulses } from '../../music/importers/solfa/writtenPulses';
import { getAccentPeriod } from '../../music/metre';
import { SEMITONES_PER_OCTAVE } from '../../music/pitch';
import {
  formatSolfaName,
  getSolfaName,
  type SolfaNaming,
} from '../../music/solfa/naming';
import { parseTimeSignature } from '../../music/time';
import { isCaretInRow, readCaretRows } from './caretRows';
import {
  createCaret,
  getLinePrefix,
  insertText,
  openLine,
  replaceRange,
  type EditorText,
} from './editorText';

type NoteToken = Extract<Token, { kind: 'note' }>;

/** The end of a row in which the next pulse, or part of one, already has its mark. */
const MARKED_PATTERN = /(?:[:;!/.,‘)[]|(?:^|[^|])\||segno)\s*$/i;

function getNoteTokens(row: Row | undefined): NoteToken[] {
  return row?.tokens.filter(token => token.kind === 'note') ?? [];
}

/** Returns the mark of the pulse that follows the rows, by their time signature. */
function getNextMark(rows: Row[]): string {
  const { timeSig = DEFAULT_TIME_SIG } = rows[rows.length - 1];
  const { numerator } = parseTimeSignature(timeSig);
  const pulses = readPulses(rows);
  const barStartIndex = pulses
    .map(pulse => pulse.accent === 'bar' || pulse.barMarks.repeatStart)
    .lastIndexOf(true);
  const pulseCount = pulses.length - Math.max(0, barStartIndex);
  if (pulseCount >= numerator) {
    return '|';
  }
  return pulseCount % getAccentPeriod(numerator) === 0 ? '!' : ':';
}

/** Solfa typed into a heading or a verse would spoil it, so it starts a new line. */
function moveToRow(current: EditorText): EditorText {
  return isCaretInRow(current) ? current : openLine(current);
}

/** Inserts a pulse mark, a bar line or a sign, with a space before it. */
export function insertMark(current: EditorText, mark: string): EditorText {
  const inRow = moveToRow(current);
  const space = /\S$/.test(getLinePrefix(inRow)) ? ' ' : '';
  return insertText(inRow, space + mark);
}

export function insertSeparator(
  current: EditorText,
  separator: string,
): EditorText {
  return insertText(moveToRow(current), separator);
}

/** Inserts a note, dash or rest. After another one, it also writes the next pulse's mark. */
export function insertSound(current: EditorText, sound: string): EditorText {
  const inRow = moveToRow(current);
  const { row, partRows } = readCaretRows(inRow);
  const isMarked = row && MARKED_PATTERN.test(getLinePrefix(inRow));
  const needsMark = partRows.length > 0 && !isMarked;
  return insertText(
    needsMark ? insertMark(inRow, getNextMark(partRows)) : inRow,
    sound,
  );
}

export function startPartRow(current: EditorText, label: string): EditorText {
  return insertText(openLine(current), `${label}: `);
}

/** Moves the last note before the caret. */
export function shiftLastNote(
  current: EditorText,
  semitones: number,
  naming: SolfaNaming,
): EditorText {
  const { row } = readCaretRows(current);
  const note = getNoteTokens(row).pop();
  const pitch = row && note && getTypedPitch(note, row.key, 0);
  if (!row || !note || !pitch?.midiPitch) {
    return current;
  }
  const keepsSpelling = semitones % SEMITONES_PER_OCTAVE === 0;
  const shifted = {
    midiPitch: pitch.midiPitch + semitones,
    // A raised note leads upwards and a lowered one downwards, which picks its name.
    resolution: Math.sign(keepsSpelling ? note.fifthsAboveDoh : semitones),
  };
  const name = getSolfaName(shifted, row.key, naming, 0);
  return Math.abs(name.octave) > MAX_OCTAVE_MARKS
    ? current
    : replaceRange(current, note, formatSolfaName(name));
}

/** Puts the last two notes before the caret under one underline. */
export function joinLastNotes(current: EditorText): EditorText {
  const { row } = readCaretRows(current);
  const [first, second] = getNoteTokens(row).slice(-2);
  const slurEnds = row?.tokens.filter(token => token.kind === 'slurEnd') ?? [];
  if (!second || slurEnds.some(({ start }) => start >= second.end)) {
    return current;
  }
  const closed = replaceRange(current, createCaret(second.end), ']');
  const earlierEnd = slurEnds.find(({ start }) => start >= first.end);
  return earlierEnd
    ? replaceRange(closed, earlierEnd, '')
    : replaceRange(closed, createCaret(first.start), '[');
}

/** Deletes the selection, or else the note, sign or character before the caret. */
export function deleteBackward(current: EditorText): EditorText {
  const { start, end } = current.selection;
  if (start < end) {
    return insertText(current, '');
  }
  const token = readCaretRows(current).row?.tokens.pop();
  const kept = token
    ? current.text.slice(0, token.start).replace(/([^:\s]) +$/, '$1')
    : [...current.text.slice(0, end)].slice(0, -1).join('');
  return replaceRange(current, { start: kept.length, end }, '');
}

/** Returns the sounding pitch of the last note before the caret. */
export function getLastPitch(current: EditorText): number | null {
  const { row } = readCaretRows(current);
  const note = getNoteTokens(row).pop();
  if (!row || !note) {
    return null;
  }
  const octaveShift = getTypedOctaveShift(row.partName ?? 'melody');
  return getTypedPitch(note, row.key, octaveShift).midiPitch;
}
