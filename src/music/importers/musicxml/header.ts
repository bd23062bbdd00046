import type { ParsedScore } from '../parsedScore';
import { groupStanzas, startsWithVerseNumber } from '../verseNumbers';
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

const AUTHOR_CREDIT_TYPES = ['composer', 'lyricist', 'arranger', 'rights'];

/** Returns the `<credit-words>` of each text frame of this type, which is empty for plain text. */
function findFrames(root: XmlElement, type: string): XmlElement[][] {
  return findChildren(root, 'credit')
    .filter(credit => getChildText(credit, 'credit-type') === type)
    .map(credit => findChildren(credit, 'credit-words'));
}

function readFrameLines(frame: XmlElement[]): string[] {
  return frame.flatMap(words => getText(words).split('\n'));
}

function isStanzaFrame(frame: XmlElement[]): boolean {
  const lines = readFrameLines(frame);
  return lines.length > 1 && startsWithVerseNumber(lines[0]);
}

function readTitle(root: XmlElement): string {
  return (
    readHeading(findChild(findChild(root, 'work'), 'work-title')) ||
    readHeading(findChild(root, 'movement-title')) ||
    readHeading(findFrames(root, 'title')[0]?.[0]) ||
    readHeading(findFrames(root, '').find(frame => !isStanzaFrame(frame))?.[0])
  );
}

/** The printed credits stand in for missing metadata. */
function readCredits(root: XmlElement): string[] {
  const credits = ['creator', 'rights']
    .flatMap(name => findChildren(findChild(root, 'identification'), name))
    .map(readHeading);
  return credits.some(Boolean)
    ? credits
    : AUTHOR_CREDIT_TYPES.flatMap(type => findFrames(root, type).flat()).map(
        readHeading,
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
    credits: readCredits(root),
    tune: readFields('tune')[0],
    metre: readFields('metre')[0],
    extraVerses: [
      ...readFields('stanza'),
      ...groupStanzas(
        findFrames(root, '').filter(isStanzaFrame).flatMap(readFrameLines),
      ),
    ],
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
