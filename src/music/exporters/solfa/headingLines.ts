import { CREDIT_PATTERN, type Headings } from '../../importers/solfa/headings';
import { getDohName, getTonicName } from '../../key';
import type { Key } from '../../score';

function formatKey(key: Key): string {
  const doh = `Doh is ${getDohName(key)}`;
  return key.mode === 'minor' ? `Lah is ${getTonicName(key)}, ${doh}` : doh;
}

/** Writes one line for each heading that has a value. */
export function formatHeadingLines(
  headings: Headings,
  credits: string[] = [],
): string {
  const { title, tune, metre, lyricsLang, key, timeSig, tempoBpm } = headings;
  const generatedNames = headings.generatedParts?.join(' ');
  return [
    title && `Title: ${title}`,
    tune && `Tune: ${tune}`,
    metre && `Metre: ${metre}`,
    ...credits.map(line =>
      CREDIT_PATTERN.test(line) ? line : `Credit: ${line}`,
    ),
    lyricsLang && lyricsLang !== 'en' && `Language: ${lyricsLang}`,
    headings.isLowMelody && 'Voice: low',
    generatedNames && `Generated: ${generatedNames}`,
    key && formatKey(key),
    timeSig && `Time: ${timeSig}`,
    tempoBpm && `Tempo: ${tempoBpm}`,
  ]
    .flatMap(line => (line ? line.replace(/\s+/g, ' ') : []))
    .join('\n');
}
