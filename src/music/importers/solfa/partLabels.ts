import type { PartName } from '../../score';

const PART_NAME_PATTERNS: [PartName, RegExp][] = [
  ['S', /^(?:s|sop|sopranos?|trebles?|1st)$/i],
  ['A', /^(?:a|c|alt|altos?|contraltos?|2nd)$/i],
  ['T', /^(?:t|ten|tenors?|3rd)$/i],
  ['B', /^(?:b|bas|bass|basses|base|4th)$/i],
  ['melody', /^(?:melody|solo|unison|air)$/i],
];

const LABEL_PATTERN =
  /^(?:\((?=[a-z]{3}))?([a-z]+|\d[a-z]{2}(?= part| voice))(?: part| voice)?(?:[.)]?:|[.)]|\s*[=–:-]\s|\s|$)\s*/i;
/** An S or T that cannot be a note, because of what follows it. */
const CERTAIN_LABEL_PATTERN = /^[ST](?::[\s:|]|[.:]?$|\.\s|\))/;
const ALTO_OR_BASS_LABEL_PATTERN = /^[ \t]*([ab])([:.)]| ?[=–:-] | \|)/gim;
const WORDS_LABEL_PATTERN = /^([a-z]+) words:?$/i;

function findPartName(word = ''): PartName | undefined {
  return PART_NAME_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
}

/** "s" and "t" are notes, unless `text` labels an "a" or "b" row in the same letter case and style. */
export function findLabelPrefixes(text: string): string[] {
  const prefixes = [...text.matchAll(ALTO_OR_BASS_LABEL_PATTERN)].flatMap(
    ([, letter, suffix]) =>
      [...(letter === letter.toUpperCase() ? 'ST' : 'st')].map(
        initial => initial + suffix,
      ),
  );
  return [...new Set(prefixes)];
}

export function readPartLabel(
  text: string,
  labelPrefixes: string[],
): { partName: PartName; length: number } | undefined {
  const [label = '', word = ''] = LABEL_PATTERN.exec(text) ?? [];
  const partName = findPartName(word);
  const isNote =
    /^[st]$/i.test(word) &&
    !CERTAIN_LABEL_PATTERN.test(text) &&
    !labelPrefixes.some(prefix => text.startsWith(prefix));
  return partName && !isNote ? { partName, length: label.length } : undefined;
}

/** Returns the part that a line such as "Alto words:" names. */
export function readWordsLabel(text: string): PartName | undefined {
  return findPartName(WORDS_LABEL_PATTERN.exec(text)?.[1]);
}
