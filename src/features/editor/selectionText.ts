import type { TFunction } from 'i18next';
import { isUncertainNote } from '../../notation/uncertainNotes';
import type { NoteDescription } from './describeNote';
import { formatBeats } from './formatBeats';

/** Returns "Alto · bar 2, beat 1". */
export function formatLocation(
  { partName, note, beat }: NoteDescription,
  t: TFunction,
): string {
  const part = t(`common.partName.${partName}`);
  return note.bar === 0
    ? t('editor.pickupLocation', { part })
    : t('editor.location', { part, bar: note.bar, beat });
}

/** Names everything that an edit or a move can change, so that a screen reader speaks after each. */
export function formatSpokenSelection(
  selection: NoteDescription,
  t: TFunction,
): string {
  const { pitch, note, durationTicks, pulseTicks } = selection;
  const pulseCount = durationTicks / pulseTicks;
  return [
    ...(pitch ? [pitch.syllable, pitch.name] : [t('editor.rest')]),
    t('editor.beatCount', {
      count: Math.ceil(pulseCount),
      beats: formatBeats(pulseCount),
    }),
    ...(isUncertainNote(note) ? [t('editor.uncertain')] : []),
    formatLocation(selection, t),
  ].join(', ');
}
