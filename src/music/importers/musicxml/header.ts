import type { ParsedScore } from '../parsedScore';
import {
  findChild,
  findChildren,
  getChildText,
  getText,
  type XmlElement,
} from './xml';

type Header = Pick<
  ParsedScore,
  'title' | 'credits' | 'tune' | 'metre' | 'lyricsLang' | 'extraVerses'
>;

/** What notation programs write when the user has typed nothing. */
const PLACEHOLDER_PATTERN =
  /^(title|untitled( score)?|composer( \/ arranger)?|lyricist|copyright ©|musicxml part)$|<(title|name)>/i;

function readHeading(element: XmlElement | undefined): string {
  const text = getText(element).replace(/\s+/g, ' ');
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

function readTitle(root: XmlElement): string {
  const titleCredit = findChildren(root, 'credit').find(
    credit => getChildText(credit, 'credit-type') === 'title',
  );
  return (
    readHeading(findChild(findChild(root, 'work'), 'work-title')) ||
    readHeading(findChild(root, 'movement-title')) ||
    readHeading(findChild(titleCredit, 'credit-words'))
  );
}

export function readHeader(root: XmlElement): Header {
  const identification = findChild(root, 'identification');
  const readFields = (name: string): string[] =>
    findChildren(
      findChild(identification, 'miscellaneous'),
      'miscellaneous-field',
    )
      .filter(field => field.attributes.name === name)
      .map(getText);
  return {
    title: readTitle(root),
    credits: ['creator', 'rights'].flatMap(name =>
      findChildren(identification, name).map(readHeading),
    ),
    tune: readFields('tune')[0],
    metre: readFields('metre')[0],
    extraVerses: readFields('stanza'),
    lyricsLang: findChild(findChild(root, 'defaults'), 'lyric-language')
      ?.attributes['xml:lang'],
  };
}

/** Returns the name of each part by its id, in score order. */
export function readPartNames(root: XmlElement): Map<string, string> {
  return new Map(
    findChildren(findChild(root, 'part-list'), 'score-part').map(part => [
      part.attributes.id ?? '',
      readHeading(findChild(part, 'part-name')) ||
        readHeading(
          findChild(findChild(part, 'score-instrument'), 'instrument-name'),
        ),
    ]),
  );
}
