import type { TFunction } from 'i18next';
import { getDohName, getTonicName } from '../music/key';
import { getMetre } from '../music/metre';
import type { Key, Score } from '../music/score';
import { TICKS_PER_QUARTER } from '../music/time';

/** Returns "Doh is G", or "Lah is E, Doh is G" in minor. */
export function formatKeyHeading(key: Key, t: TFunction): string {
  const doh = getDohName(key);
  return key.mode === 'minor'
    ? t('common.lahAndDohAre', { lah: getTonicName(key), doh })
    : t('common.dohIs', { doh });
}

/** Returns the time signature and the tempo, counted in the beats that a conductor gives. */
export function formatTiming(
  { timeSig, tempoBpm }: Pick<Score, 'timeSig' | 'tempoBpm'>,
  t: TFunction,
): string {
  const beatsPerQuarter = TICKS_PER_QUARTER / getMetre(timeSig).beatTicks;
  const tempo = Math.round(tempoBpm * beatsPerQuarter);
  return t('notation.timing', { timeSig, tempo });
}
