/** Poetic metre: the number of syllables in each line of a verse. */

const NAMED_METRES = [
  { name: 'common', abbreviation: 'C.M.', syllableCounts: [8, 6, 8, 6] },
  { name: 'long', abbreviation: 'L.M.', syllableCounts: [8, 8, 8, 8] },
  { name: 'short', abbreviation: 'S.M.', syllableCounts: [6, 6, 8, 6] },
];

const MIN_DOUBLED_LINE_COUNT = 8;

/** Matches lower-case text whose separators are single spaces. */
const METRE_PATTERN =
  /^(d|double)? ?(?:([cls]) ?m|(common|long|short) met(?:re|er)|([\d ]+?)) ?(d|doubled?)?(?: (?:with|and) [a-z]+)?$/;

/** No line has one syllable, so a 1 always begins a two-digit count. */
const SYLLABLE_COUNT_PATTERN = /1\d|[2-9]0?/g;

/**
 * Returns the syllable counts that `text` names, or an empty array when it is
 * not a metre.
 *
 * @example parseMetre('CM') // [8, 6, 8, 6], as for '8.6.8.6' and '86 86'
 */
export function parseMetre(text: string): number[] {
  const match = METRE_PATTERN.exec(
    text
      .toLowerCase()
      .replace(/[\s.,-]+/g, ' ')
      .trim(),
  );
  if (!match) {
    return [];
  }
  const [, doublePrefix, initial, name, digits, doubleSuffix] = match;
  const counts = digits
    ? digits.match(SYLLABLE_COUNT_PATTERN)?.map(Number)
    : NAMED_METRES.find(metre => metre.name.startsWith(initial ?? name))
        ?.syllableCounts;
  if (!counts) {
    return [];
  }
  return doublePrefix || doubleSuffix ? [...counts, ...counts] : counts;
}

/** Returns the metre as hymn books print it: "C.M.", "8.7.8.7 D". */
export function formatMetre(syllableCounts: number[]): string {
  const digits = syllableCounts.join('.');
  const firstHalf = syllableCounts.slice(0, syllableCounts.length / 2);
  if (
    syllableCounts.length >= MIN_DOUBLED_LINE_COUNT &&
    digits === [...firstHalf, ...firstHalf].join('.')
  ) {
    return `${formatMetre(firstHalf)} D`;
  }
  const namedMetre = NAMED_METRES.find(
    metre => metre.syllableCounts.join('.') === digits,
  );
  return namedMetre?.abbreviation ?? digits;
}
