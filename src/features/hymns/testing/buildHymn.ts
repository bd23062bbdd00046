import type { Hymn } from '../../../music/sheet';
import { buildScore } from '../../../music/testing/buildScore';

export function buildHymn(fields: Partial<Hymn>): Hymn {
  return {
    ...buildScore('C4*4'),
    id: 'test-hymn',
    number: 1,
    firstLine: '',
    tune: '',
    metre: '',
    words: [],
    pitchFingerprint: [],
    ...fields,
  };
}
