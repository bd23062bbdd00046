import type { Note } from '../music/score';

const MIN_CERTAIN_CONFIDENCE = 0.5;

/** Whether a transcribed note is doubtful enough to be marked for checking. */
export function isUncertainNote(note: Note): boolean {
  return (
    note.midiPitch !== null && (note.confidence ?? 1) < MIN_CERTAIN_CONFIDENCE
  );
}
