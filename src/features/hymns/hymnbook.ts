/**
 * The bundled hymns, which `npm run hymns:build` writes. Both files are
 * required on first use, so start-up evaluates neither.
 */
import type { Hymn } from '../../music/sheet';
import type { HymnSummary } from './hymnSummary';
import { unpackHymn } from './packedHymn';

/** Returns every hymn and tune in order of number, always as the same array. */
export function listHymns(): HymnSummary[] {
  return require('../../../assets/hymns/generated/index.json');
}

/** Parses one hymn's score. Returns undefined when the bundle lacks `id`. */
export function loadHymn(id: string): Hymn | undefined {
  const index = listHymns().findIndex(hymn => hymn.id === id);
  const scores: string[] = require('../../../assets/hymns/generated/scores.json');
  return index < 0 ? undefined : unpackHymn(scores[index]);
}
