import type { PartName } from '../score';

/** The names by which notation programs recognise voices, whatever the app's language. */
export const PART_LABELS: Record<PartName, string> = {
  melody: 'Voice',
  S: 'Soprano',
  A: 'Alto',
  T: 'Tenor',
  B: 'Bass',
};
