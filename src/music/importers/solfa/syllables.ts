/** Each name's distance above doh on the line of fifths, which also spells it. */
const SYLLABLE_FIFTHS = new Map(
  Object.entries({
    'd do doh': 0,
    'de di': 7,
    ra: -5,
    'r ray': 2,
    're ri': 9,
    ma: -3,
    'm me mi': 4,
    'f fa fah': -1,
    'fe fi ba': 6,
    's so soh sol': 1,
    'se si': 8,
    'lo la': -4,
    'l lah': 3,
    'le li': 10,
    'ta taw': -2,
    't te ti': 5,
  }).flatMap(([names, fifths]) =>
    names.split(' ').map(name => [name, fifths] as const),
  ),
);

/** Chromatic names among single letters, but scale notes in "do re mi fa so la". */
const SPELLED_OUT_LETTERS = new Map([
  ['re', 'r'],
  ['la', 'l'],
]);

const SPELLED_OUT_NAME_PATTERN =
  /(?:^|[^a-z])(?:doh?|mi|fah?|so[hl]?|ti)(?![a-z])/i;
const LETTER_RUN_PATTERN = /^[drmfslt]+$/;

/** Whether `text` writes "do re mi" where a hymn book has "d r m". */
export function hasSpelledOutNames(text: string): boolean {
  return SPELLED_OUT_NAME_PATTERN.test(text);
}

/**
 * Returns the fifths above doh of each note in `word`: one for a name, several
 * for a run such as "drm", and none for anything else.
 */
export function readSyllables(word: string, isSpelledOut: boolean): number[] {
  const name = word.toLowerCase();
  const letter = isSpelledOut ? SPELLED_OUT_LETTERS.get(name) : undefined;
  const names = LETTER_RUN_PATTERN.test(name) ? [...name] : [letter ?? name];
  return names.flatMap(syllable => SYLLABLE_FIFTHS.get(syllable) ?? []);
}
