import { createMetreKey, createTextKey, type HymnSummary } from './hymnSummary';

type HymnPredicate = (hymn: HymnSummary) => boolean;

const NUMBER_PATTERN = /^ (?:no ?|hymn ?)?0*(\d{1,3})$/;

/** Returns the ways in which a hymn can match `query`, best first. */
function createPredicates(query: string): HymnPredicate[] {
  // A word that is still being typed may be on its way to "our": "saviou".
  const textKey = createTextKey(query).replace(/\Bou$/, 'o');
  const digits = NUMBER_PATTERN.exec(textKey)?.[1];
  if (digits) {
    return [
      hymn => hymn.number === Number(digits),
      hymn => String(hymn.number).startsWith(digits),
    ];
  }
  const metreKey = createMetreKey(query);
  if (metreKey) {
    return [
      hymn => hymn.metreKey === metreKey,
      hymn => hymn.metreKey.startsWith(metreKey),
    ];
  }
  const words = textKey.match(/ [^ ]+/g) ?? [];
  return [
    hymn => hymn.textKey.startsWith(textKey),
    hymn => hymn.textKey.includes(textKey),
    hymn => words.every(word => hymn.textKey.includes(word)),
  ];
}

/** Finds hymns by number, metre, or the starts of words in the title, first line or tune. */
export function searchHymns(
  hymns: HymnSummary[],
  query: string,
): HymnSummary[] {
  const matches = createPredicates(query).flatMap(predicate =>
    hymns.filter(predicate),
  );
  return [...new Set(matches)];
}
