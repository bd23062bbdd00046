import { foldSearchText } from '../../i18n/foldSearchText';
import { getDohName, getOpeningKey } from '../../music/key';
import type { Hymn } from '../../music/sheet';
import { parseMetre } from './metre';

/** What lists and search need of a hymn. The build computes it, so the phone need not. */
export interface HymnSummary
  extends Pick<Hymn, 'id' | 'number' | 'title' | 'tune' | 'metre'> {
  hasWords: boolean;
  /** Letter name of the opening doh, such as "E♭". */
  dohName: string;
  /** `createTextKey` of the title, first line and tune. */
  textKey: string;
  metreKey: string;
}

/** Puts a space before each word. Saviour and Savior get one key, as do O and Oh. */
export function createTextKey(text: string): string {
  return ` ${foldSearchText(text)}`
    .replace(/\Bour/g, 'or')
    .replace(/ oh\b/g, ' o');
}

/** Returns "8.6.8.6." for common metre, and "" for text that is no metre. */
export function createMetreKey(text: string): string {
  return parseMetre(text)
    .map(count => `${count}.`)
    .join('');
}

export function hasWords(hymn: Hymn): boolean {
  return hymn.words.length > 0;
}

export function summariseHymn(hymn: Hymn): HymnSummary {
  const { id, number, title, firstLine, tune, metre } = hymn;
  return {
    id,
    number,
    title,
    tune,
    metre,
    hasWords: hasWords(hymn),
    dohName: getDohName(getOpeningKey(hymn)),
    textKey: createTextKey([...new Set([title, firstLine, tune])].join(' ')),
    metreKey: createMetreKey(metre),
  };
}
