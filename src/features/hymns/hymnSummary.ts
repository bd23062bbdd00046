import { getDohName, getOpeningKey } from '../../music/key';
import type { Hymn } from '../../music/sheet';

/** What lists and search need of a hymn, without its score. */
export interface HymnSummary
  extends Pick<
    Hymn,
    'id' | 'number' | 'title' | 'firstLine' | 'tune' | 'metre'
  > {
  /** Letter name of the opening doh, such as "E♭". */
  dohName: string;
}

export function summariseHymn(hymn: Hymn): HymnSummary {
  const { id, number, title, firstLine, tune, metre } = hymn;
  const dohName = getDohName(getOpeningKey(hymn));
  return { id, number, title, firstLine, tune, metre, dohName };
}

export function hasWords(hymn: Pick<Hymn, 'firstLine'>): boolean {
  return hymn.firstLine !== '';
}
