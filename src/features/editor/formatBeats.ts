const FRACTION_SIGNS = ['', '¼', '½', '¾'];

/** Writes a number of beats to the nearest quarter, such as "1½". */
export function formatBeats(beats: number): string {
  const quarterCount = Math.round(beats * FRACTION_SIGNS.length);
  const wholeBeats = Math.floor(quarterCount / FRACTION_SIGNS.length);
  const fraction = FRACTION_SIGNS[quarterCount % FRACTION_SIGNS.length];
  return wholeBeats === 0 && fraction ? fraction : wholeBeats + fraction;
}
