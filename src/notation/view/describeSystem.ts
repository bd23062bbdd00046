import type { TFunction } from 'i18next';
import { formatPlainVerse } from '../../music/lyrics/verseText';
import { getSpokenSyllable } from '../../music/solfa/naming';
import { getBoundingBox, type Box } from '../drawing';
import type { Column } from '../layout/column';
import type { System } from '../layout/System';

export interface Description {
  text: string;
  box: Box;
}

type Terms = Record<
  'high' | 'low' | 'hold' | 'rest' | 'sharp' | 'flat',
  string
>;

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

function describeStaffNote(
  column: Column,
  rowIndex: number,
  terms: Terms,
): string {
  const staffNote = column.staffNotes[rowIndex];
  if (!staffNote?.pitch) {
    return staffNote ? terms.rest : '';
  }
  if (staffNote.isTiedFromPrevious) {
    return terms.hold;
  }
  const { letter, alteration, octave } = staffNote.pitch;
  const accidental = alteration > 0 ? 'sharp' : 'flat';
  return [letter, ...repeatWord(terms[accidental], alteration), octave].join(
    ' ',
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
  const describeNote = format.hasSolfa ? describeSolfa : describeStaffNote;
  const terms = t('notation.spoken.terms', { returnObjects: true });
  const bar = columns[0].span.bar.number;
  const parts = format.groups
    .flatMap(group => group.partNames)
    .flatMap((partName, rowIndex) => {
      const regions = noteRegions.filter(
        region => region.partName === partName,
      );
      const notes = columns
        .map(column => describeNote(column, rowIndex, terms))
        .filter(Boolean)
        .join(', ');
      const part = t(`common.partName.${partName}`);
      const text =
        bar === 0
          ? t('notation.spoken.partFromPickup', { part, notes })
          : t('notation.spoken.part', { part, bar, notes });
      return regions.length > 0 ? { text, box: getBoundingBox(regions) } : [];
    });
  return [...parts, ...describeWords(system, t)];
}
