import type { PartName } from '../../score';
import { convertBeatsToTicks } from '../../time';
import type { NotePosition } from '../position';

/** Returns the position that lies `beats` quarter notes into the score. */
export function createPosition(
  beats: number,
  partName: PartName = 'melody',
): NotePosition {
  return { partName, tick: convertBeatsToTicks(beats) };
}
