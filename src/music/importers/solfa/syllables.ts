/** Each name's distance above doh on the line of fifths, which also spells it. */
const SYLLABLE_FIFTHS = new Map(
  Object.entries({
    'd do doh': 0,
    'de di': 7,
    ra: -5,
    'r ray reh ré': 2,
    're ri': 9,
    ma: -3,
    'm me mee mi': 4,
    'f fa faa fah': -1,
    'fe fi ba': 6,
    's so soh sol': 1,
    'se si': 8,
    'lo la': -4,
    'l laa lah': 3,
    'le li': 10,
    'ta taw': -2,
    't te tee ti': 5,
  }).flatMap(([names, fifths]) =>
    names.split(' ').map(name => [name, fifths] as const),
  ),
);

/** Chromatic names that a text uses for notes of the scale, with the letters of those notes. */
export type ScaleAliases = ReadonlyMap<string, string>;

const SPELLED_OUT_NAME_PATTERN =
  /(?:^|[^a-z])(?:doh?|mi|fah?|so[hl]?|ti)(?![a-z])/i;
const LETTER_RUN_PATTERN = /^[drmfslt]+$/;

/** "Do re mi fa so la" has no chromatic note. Nor has the French "sol la si". */
export function findScaleAliases(text: string): ScaleAliases {
  const aliases = new Map<string, string>();
  if (SPELLED_OUT_NAME_PATTERN.test(text)) {
    aliases.set('re', 'r').set('la', 'l');
  }
  if (/\bsol\b/i.test(text) && !/\bt[ei]?\b/i.test(text)) {
    aliases.set('si', 't');
  }
  return aliases;
}

/**
 * Returns the fifths above doh of each note in `word`: one for a name, several
 * for a run such as "drm", and none for anything else.
 */
export function readSyllables(word: string, aliases?: ScaleAliases): number[] {
  const name = word.toLowerCase();
  const names = LETTER_RUN_PATTERN.test(name)
    ? [...name]
    : [aliases?.get(name) ?? name];
  return names.flatMap(syllable => SYLLABLE_FIFTHS.get(syllable) ?? []);
}
