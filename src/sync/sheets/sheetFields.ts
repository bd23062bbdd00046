import isEqual from 'fast-deep-equal';
import type { SheetField } from '../../api/endpoints.generated';
import type { PartName } from '../../music/score';
import type { Sheet } from '../../music/sheet';

/** The longest title that a user can type. */
export const MAX_TITLE_LENGTH = 200;

/** The units of merging other than the music, each with the properties that it covers. */
const HEADER_FIELDS: [SheetField, (keyof Sheet)[]][] = [
  ['title', ['title']],
  ['tune', ['tune']],
  ['metre', ['metre']],
  ['credits', ['credits']],
  ['key', ['keyTonic', 'mode', 'keyFifths', 'keyCandidates', 'keyConfirmed']],
  ['tempoBpm', ['tempoBpm']],
  ['transposeSemitones', ['transposeSemitones']],
  ['lyricsLang', ['lyricsLang']],
  ['extraVerses', ['extraVerses']],
];

function getPartNames(sheet: Sheet): PartName[] {
  return sheet.parts.map(part => part.name);
}

/** Parts can be exchanged between two sheets only when this holds. */
function hasSameBarring(sheet: Sheet, other: Sheet): boolean {
  return (
    sheet.timeSig === other.timeSig &&
    isEqual(sheet.bars, other.bars) &&
    isEqual(getPartNames(sheet), getPartNames(other))
  );
}

export function getChangedFields(sheet: Sheet, edited: Sheet): SheetField[] {
  const headerFields = HEADER_FIELDS.filter(([, properties]) =>
    properties.some(property => !isEqual(sheet[property], edited[property])),
  ).map(([field]) => field);
  if (!hasSameBarring(sheet, edited)) {
    return [...headerFields, 'bars'];
  }
  const changedParts = edited.parts.filter(
    (part, index) => !isEqual(part, sheet.parts[index]),
  );
  return [...headerFields, ...changedParts.map(part => part.name)];
}

function copyMusic(
  sheet: Sheet,
  source: Sheet,
  fields: SheetField[],
): Partial<Sheet> {
  const hasMusicField =
    fields.includes('bars') ||
    source.parts.some(part => fields.includes(part.name));
  if (!hasMusicField) {
    return {};
  }
  if (fields.includes('bars') || !hasSameBarring(sheet, source)) {
    return { timeSig: source.timeSig, bars: source.bars, parts: source.parts };
  }
  return {
    parts: source.parts.map((part, index) =>
      fields.includes(part.name) ? part : sheet.parts[index],
    ),
  };
}

/** Returns `sheet` with `fields` from `source`. A part with other bars brings all the music. */
export function copyFields(
  sheet: Sheet,
  source: Sheet,
  fields: SheetField[],
): Sheet {
  const headerValues = HEADER_FIELDS.filter(([field]) => fields.includes(field))
    .flatMap(([, properties]) => properties)
    .map(property => [property, source[property]]);
  return {
    ...sheet,
    ...Object.fromEntries(headerValues),
    ...copyMusic(sheet, source, fields),
  };
}

export function isHeaderField(field: SheetField): boolean {
  return HEADER_FIELDS.some(([headerField]) => headerField === field);
}
