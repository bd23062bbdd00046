import type {
  SheetDocument,
  SheetSummary,
} from '../../api/endpoints.generated';
import { foldSearchText } from '../../i18n/foldSearchText';
import { getOpeningKey, transposeKey } from '../../music/key';
import type { Key, PartName, Score } from '../../music/score';
import { SHEET_FORMAT_VERSION, type Sheet } from '../../music/sheet';
import { SOLFA_NAMINGS, type SolfaNaming } from '../../music/solfa/naming';
import { formatOpeningSolfa } from '../../music/solfa/openingSolfa';

/** A naming is absent when its text equals the standard one. */
type OpeningSolfa = { standard: string } & Partial<Record<SolfaNaming, string>>;

/** The part of an index entry that follows from the sheet's content. */
interface SheetDescription
  extends Pick<Sheet, 'id' | 'title' | 'source' | 'updatedAt'> {
  searchText: string;
  /** The opening key, after transposition. */
  key: Key;
  partNames: PartName[];
  openingSolfa: OpeningSolfa;
}

/** The part of an index entry that the server decides. */
interface SheetAccess
  extends Pick<Sheet, 'formatVersion' | 'ownerId' | 'choirId' | 'readOnly'> {
  /** The latest revision on the server, or 0 before the sheet reaches it. */
  revision: number;
  canDelete: boolean;
  /** An edit of this user's lost a merge, and they have not yet dismissed the notice. */
  lostVersionId?: string;
}

export interface SheetEntry extends SheetDescription, SheetAccess {
  /** The revision from which the device's copy descends, or null when it has no copy. */
  cachedRevision: number | null;
  /** The sheet holds edits to another one that the user may no longer change. */
  isRecoveredCopy?: boolean;
}

const CHROMATIC_SYLLABLE_PATTERN = /[a-z]{2}/;

function formatOpenings(score: Score): OpeningSolfa {
  const openings: OpeningSolfa = { standard: formatOpeningSolfa(score) };
  if (CHROMATIC_SYLLABLE_PATTERN.test(openings.standard)) {
    for (const naming of SOLFA_NAMINGS) {
      openings[naming] ??= formatOpeningSolfa(score, naming);
    }
  }
  return openings;
}

export function describeSheet(sheet: Sheet | SheetSummary): SheetDescription {
  const isSummary = 'opening' in sheet;
  const score = isSummary ? sheet.opening : sheet;
  return {
    id: sheet.id,
    title: sheet.title,
    source: sheet.source,
    // One format and zone, so that timestamps sort as strings.
    updatedAt: new Date(sheet.updatedAt).toISOString(),
    searchText: foldSearchText(sheet.title),
    key: transposeKey(getOpeningKey(score), sheet.transposeSemitones),
    partNames: isSummary ? sheet.partNames : sheet.parts.map(part => part.name),
    openingSolfa: formatOpenings(score),
  };
}

export function getSheetAccess(
  source: SheetDocument | SheetSummary,
): SheetAccess {
  const { formatVersion, ownerId, choirId, readOnly } =
    'sheet' in source ? source.sheet : source;
  const { revision, canDelete, lostVersionId } = source;
  return {
    formatVersion,
    ownerId,
    choirId,
    readOnly,
    revision,
    canDelete,
    lostVersionId,
  };
}

/** A sheet in a newer format is listed, but never opened, sent or overwritten. */
export function isFormatSupported({
  formatVersion,
}: Pick<Sheet, 'formatVersion'>): boolean {
  return formatVersion <= SHEET_FORMAT_VERSION;
}
