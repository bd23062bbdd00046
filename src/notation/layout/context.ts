import { findRefrainStart } from '../../music/lyrics/refrain';
import { getLyricPart } from '../../music/lyrics/syllables';
import type { Note, Part, PartName, Score } from '../../music/score';
import { createSolfaRow, type SolfaRow } from '../../music/solfa/cells';
import { getBarSpans, type BarSpan } from '../../music/time';
import type { EngravingOptions } from './options';
import { CLEFS, type Clef } from './staff/clefs';

/** Parts that share a staff, or all the parts when there is no staff. */
export interface PartGroup {
  /** Index of the group's first part among the shown parts. */
  firstRowIndex: number;
  partNames: PartName[];
  clef: Clef;
}

/** What drawing a system needs besides its columns. It holds no notes. */
export interface ScoreFormat {
  options: EngravingOptions;
  hasSolfa: boolean;
  hasStaff: boolean;
  groups: PartGroup[];
}

/** What measuring a bar needs. */
export interface LayoutContext {
  format: ScoreFormat;
  barSpans: BarSpan[];
  /** One for each shown part. */
  rows: SolfaRow[];
  /** The source of the words and line ends. It need not be shown. */
  lyricPart: Part;
  refrainStart: Note | undefined;
}

function chooseClef(rows: SolfaRow[]): Clef {
  if (rows.some(row => row.part.name === 'B')) {
    return CLEFS.bass;
  }
  return rows[0].octaveShift === 0 ? CLEFS.treble : CLEFS.octaveTreble;
}

function groupRows(rows: SolfaRow[], hasStaff: boolean): PartGroup[] {
  const rowGroups = hasStaff
    ? [0, 1].map(shift => rows.filter(row => row.octaveShift === shift))
    : [rows];
  return rowGroups
    .filter(group => group.length > 0)
    .map(group => ({
      firstRowIndex: rows.indexOf(group[0]),
      partNames: group.map(row => row.part.name),
      clef: chooseClef(group),
    }));
}

export function createLayoutContext(
  score: Score,
  options: EngravingOptions,
): LayoutContext {
  const chosenParts = score.parts.filter(part =>
    options.partNames.includes(part.name),
  );
  const parts = chosenParts.length > 0 ? chosenParts : score.parts;
  const barSpans = getBarSpans(score);
  const rows = parts.map(part =>
    createSolfaRow(part, barSpans, options.naming),
  );
  const lyricPart = getLyricPart(score, parts[0].name);
  const hasStaff = options.notation !== 'solfa';
  return {
    format: {
      options,
      hasSolfa: options.notation !== 'staff',
      hasStaff,
      groups: groupRows(rows, hasStaff),
    },
    barSpans,
    rows,
    lyricPart,
    refrainStart: findRefrainStart(lyricPart.notes),
  };
}
