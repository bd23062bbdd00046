import { VOICE_NAMES, type VoiceName } from '../../score';

const VOICE_WORD_PATTERNS: Record<VoiceName, RegExp> = {
  S: /^(sop|sopr|sopran[oi]?s?|cantus|superius|women|ladies)$/,
  A: /^(alt|alt[oi]s?|altus|contraltos?|contratenor|women|ladies)$/,
  T: /^(ten|t[eé]nor[eis]?|tenores|men)$/,
  B: /^(bas|bass[eoi]?s?|bassus|bajos?|bar[iy]tone?s?|men)$/,
};
/** "S", "SA", "TB" and the like. */
const INITIALS_PATTERN = /^s*a*t*b*$/;
const SINGER_PATTERN =
  /voice(?! ?\d)|vocal|voc[ei]|voix|voz|stimme|gesang|choir|chor|coro|melod|congregation|descant/i;
const INSTRUMENT_PATTERN =
  /pian|pno|org[aeu]|klavier|keyboard|harp|cembalo|continuo|accomp|guit|lute|viol|cello|string|oboe|clarinet|bassoon|sax|horn|trump|tromb|tuba|recorder|drum|perc|synth|pedal|(double|contra|electric|acoustic|fretless) ?bass/i;

export function isInstrumentName(name: string): boolean {
  return INSTRUMENT_PATTERN.test(name);
}

/** Returns the voices that a name such as "Soprano/Alto", "T." or "Men" mentions. */
export function getNamedVoices(name: string): VoiceName[] {
  if (isInstrumentName(name)) {
    return [];
  }
  const words: string[] = name.toLowerCase().match(/[a-zé]+/g) ?? [];
  const letters = words.join('');
  return VOICE_NAMES.filter(voice =>
    INITIALS_PATTERN.test(letters)
      ? letters.includes(voice.toLowerCase())
      : words.some(word => VOICE_WORD_PATTERNS[voice].test(word)),
  );
}

export function isSingerName(name: string): boolean {
  return (
    getNamedVoices(name).length > 0 ||
    (SINGER_PATTERN.test(name) && !isInstrumentName(name))
  );
}
