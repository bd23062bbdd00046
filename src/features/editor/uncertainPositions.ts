import type { NotePosition } from '../../music/edits/position';
import type { Score } from '../../music/score';
import { getBarSpans, getNoteStartTick } from '../../music/time';
import { isUncertainNote } from '../../notation/uncertainNotes';

/** Lists the doubtful notes part by part. Tied notes count once. */
export function listUncertainPositions(score: Score): NotePosition[] {
  const barSpans = getBarSpans(score);
  return score.parts.flatMap(({ name, notes }) =>
    notes
      .filter((note, index) => isUncertainNote(note) && !notes[index - 1]?.tie)
      .map(note => ({
        partName: name,
        tick: getNoteStartTick(barSpans, note),
      })),
  );
}

/** Returns the first doubtful note after `current`, starting again from the top at the end. */
export function findNextUncertainPosition(
  score: Score,
  current: NotePosition,
): NotePosition | undefined {
  const partNames = score.parts.map(part => part.name);
  const positions = listUncertainPositions(score);
  const next = positions.find(({ partName, tick }) =>
    partName === current.partName
      ? tick > current.tick
      : partNames.indexOf(partName) > partNames.indexOf(current.partName),
  );
  return next ?? positions[0];
}
