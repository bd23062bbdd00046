import type { TFunction } from 'i18next';
import { splitIntoRuns } from '../../music/collections';
import { formatPlainVerse } from '../../music/lyrics/verseText';
import type { NoteValue } from '../../music/noteValues';
import { getSpokenSyllable } from '../../music/solfa/naming';
import { getBoundingBox, type Box, type PartNote } from '../drawing';
import type { Column } from '../layout/column';
import type { StaffNote } from '../layout/staff/staffNotes';
import type { System } from '../layout/System';

export interface Description {
  text: string;
  box: Box;
  /** What a screen reader's double tap presses. */
  firstNote?: PartNote;
}

type Terms = Record<
  'high' | 'low' | 'hold' | 'rest' | 'sharp' | 'flat' | 'and' | 'dotted',
  string
> & { valuesByFlagLevel: Record<string, string> };

function repeatWord(word: string, count: number): string[] {
  return Array<string>(Math.abs(count)).fill(word);
}

function describeSolfa(column: Column, rowIndex: number, terms: Terms): string {
  const content = column.solfaEntries[rowIndex]?.cell.content;
  if (typeof content !== 'object') {
    return content ? terms[content] : '';
  }
  const register = content.octave > 0 ? 'high' : 'low';
  return [
    ...repeatWord(terms[register], content.octave),
    getSpokenSyllable(content.syllable),
  ].join(' ');
}

/** Notes that share a pulse are joined by "and". */
function describeSolfaRow(
  columns: Column[],
  rowIndex: number,
  terms: Terms,
): string[] {
  return splitIntoRuns(columns, (_, column) => column.pulseMark === 'none').map(
    pulseColumns =>
      pulseColumns
        .map(column => describeSolfa(column, rowIndex, terms))
        .filter(Boolean)
        .join(` ${terms.and} `),
  );
}

function describePitch(
  { pitch, isTiedFromPrevious }: StaffNote,
  terms: Terms,
): string[] {
  if (!pitch || isTiedFromPrevious) {
    return [pitch ? terms.hold : terms.rest];
  }
  const { letter, alteration, octave } = pitch;
  const accidental = alteration > 0 ? 'sharp' : 'flat';
  return [letter, ...repeatWord(terms[accidental], alteration), String(octave)];
}

/** A plain quarter note is the usual length, and goes unsaid. */
function describeValue(
  { flagLevel, isDotted }: NoteValue,
  terms: Terms,
): string[] {
  const name = terms.valuesByFlagLevel[flagLevel];
  if (isDotted) {
    return [terms.dotted, name];
  }
  return flagLevel === 0 ? [] : [name];
}

function describeStaffRow(
  columns: Column[],
  rowIndex: number,
  terms: Terms,
): string[] {
  return columns
    .flatMap(column => column.staffNotes[rowIndex] ?? [])
    .map(staffNote =>
      [
        ...describePitch(staffNote, terms),
        ...describeValue(staffNote.value, terms),
      ].join(' '),
    );
}

function describeWords(system: System, t: TFunction): Description[] {
  const { columns, endX } = system.getSpacing();
  return system.wordLines.map(({ lineIndex, label, top, height }) => {
    const syllables = columns.flatMap(
      column => column.words[lineIndex]?.text ?? [],
    );
    const words = formatPlainVerse([syllables]);
    const text = label
      ? t('notation.spoken.partWords', { parts: [...label].join(', '), words })
      : t('notation.spoken.words', { words });
    return { text, box: { x: 0, y: top, width: endX, height } };
  });
}

/** Returns what a screen reader says for each part of a system, and for its words. */
export function describeSystem(system: System, t: TFunction): Description[] {
  const { columns, format } = system.content;
  const { noteRegions } = system.getDrawing();
  const describeRow = format.hasSolfa ? describeSolfaRow : describeStaffRow;
  const terms = t('notation.spoken.terms', { returnObjects: true });
  const bar = columns[0].span.bar.number;
  const parts = format.groups
    .flatMap(group => group.partNames)
    .flatMap((partName, rowIndex) => {
      const regions = noteRegions.filter(
        region => region.partName === partName,
      );
      const notes = describeRow(columns, rowIndex, terms).join(', ');
      const part = t(`common.partName.${partName}`);
      const text =
        bar === 0
          ? t('notation.spoken.partFromPickup', { part, notes })
          : t('notation.spoken.part', { part, bar, notes });
      return regions.length > 0
        ? { text, box: getBoundingBox(regions), firstNote: regions[0] }
        : [];
    });
  return [...parts, ...describeWords(system, t)];
}
