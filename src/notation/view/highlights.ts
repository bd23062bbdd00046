/** Where to draw the cursor and other marks, in a system's own coordinates. */
import type { Note, PartName } from '../../music/score';
import {
  getBoundingBox,
  type Box,
  type DrawCommand,
  type NoteRegion,
  type PartNote,
} from '../drawing';
import { NOTE_CENTER_OFFSET } from '../layout/dimensions';
import type { System } from '../layout/System';
import { MAIN_LINE } from '../layout/words/wordLines';
import { isUncertainNote } from '../uncertainNotes';

const MIN_CURSOR_WIDTH = 18;

export interface Cursor {
  box: Box;
  /** The notes that sound at the cursor. */
  noteCommands: DrawCommand[];
  /** The syllable that is being sung. */
  wordCommands: DrawCommand[];
}

function getMusicBox(system: System, x: number, width: number): Box {
  const { musicTop, musicBottom } = system;
  return { x, y: musicTop, width, height: musicBottom - musicTop };
}

/** `tick` must lie within the system. */
export function getCursor(system: System, tick: number): Cursor {
  const { columns, columnXs } = system.getSpacing();
  const { commands, noteRegions } = system.getDrawing();
  const passedColumns = columns.filter(column => column.tick <= tick);
  const columnIndex = passedColumns.length - 1;
  const wordTick =
    passedColumns.filter(column => column.words[MAIN_LINE]).pop()?.tick ?? -1;

  const soundingNotes = new Map<PartName | undefined, Note>();
  for (const region of noteRegions) {
    if (region.tick <= tick) {
      soundingNotes.set(region.partName, region.note);
    }
  }

  const minX =
    columnXs[columnIndex] + NOTE_CENTER_OFFSET - MIN_CURSOR_WIDTH / 2;
  return {
    box: getBoundingBox([
      getMusicBox(system, minX, MIN_CURSOR_WIDTH),
      ...noteRegions.filter(
        region =>
          region.notation === 'solfa' &&
          region.tick === columns[columnIndex].tick,
      ),
    ]),
    noteCommands: commands.filter(
      ({ role }) => role.note && role.note === soundingNotes.get(role.partName),
    ),
    wordCommands: commands.filter(({ role }) => role.wordTick === wordTick),
  };
}

/** Returns one box for each notation in which the system shows `note`. */
export function getNoteBoxes(
  system: System,
  { partName, note }: PartNote,
): Box[] {
  const regions = system
    .getDrawing()
    .noteRegions.filter(
      region => region.note === note && region.partName === partName,
    );
  return ['staff', 'solfa']
    .map(notation => regions.filter(region => region.notation === notation))
    .filter(group => group.length > 0)
    .map(getBoundingBox);
}

export function getUncertainNoteBoxes(system: System): Box[] {
  const regionsByNote = new Map<Note, NoteRegion>();
  for (const region of system.getDrawing().noteRegions) {
    if (isUncertainNote(region.note)) {
      regionsByNote.set(region.note, region);
    }
  }
  return [...regionsByNote.values()].flatMap(region =>
    getNoteBoxes(system, region),
  );
}

/** Returns a box for each run of the system's bars whose numbers `includesBar` accepts. */
export function getBarBoxes(
  system: System,
  includesBar: (barNumber: number) => boolean,
): Box[] {
  const { columns, edgeXs } = system.getSpacing();
  const inclusions = columns.map(column => includesBar(column.span.bar.number));
  const boxes: Box[] = [];
  let startX = 0;
  inclusions.forEach((isIncluded, index) => {
    if (isIncluded && !inclusions[index - 1]) {
      startX = edgeXs[index];
    }
    if (isIncluded && !inclusions[index + 1]) {
      boxes.push(getMusicBox(system, startX, edgeXs[index + 1] - startX));
    }
  });
  return boxes;
}
