import { Mutex } from 'async-mutex';
import type { Sheet } from '../../music/sheet';
import type { Storage } from '../../services/storage';
import { EMPTY_LIBRARY, type Library } from '../library';
import type { SheetIndex, SyncState } from '../sheets/sheetsSlice';
import type { TranscriptionsState } from '../transcriptions/transcriptionsSlice';
import { deleteObjects, readObject, writeObjects } from './jsonStorage';

type Owner = Pick<Library, 'account'>;

const OWNER_KEY = 'owner';

/** The unsaved texts of Write solfa and Words. They are erased when their user leaves the device. */
export const SOLFA_DRAFT_KEY = 'solfaDraft';
export const WORDS_DRAFT_KEY = 'wordsDraft';

/** The index is stored by the first digit of the sheet id, so an edit rewrites a sixteenth of it. */
const SHARD_NAMES = [...'0123456789abcdef'];

function getKey({ account }: Owner, name: string): string {
  return `library/${account?.id ?? 'guest'}/${name}`;
}

function getChangedShards(
  saved: SheetIndex,
  index: SheetIndex,
): Record<string, SheetIndex> {
  const shards: Record<string, SheetIndex> = {};
  for (const id of [...Object.keys(saved), ...Object.keys(index)]) {
    if (saved[id] !== index[id]) {
      shards[id[0]] = {};
    }
  }
  for (const id of Object.keys(index)) {
    if (id[0] in shards) {
      shards[id[0]][id] = index[id];
    }
  }
  return shards;
}

/** Returns, by storage key, everything but the documents that differs from `saved`. */
function getChangedObjects(
  saved: Library,
  library: Library,
): Record<string, object> {
  const { account, sheets, transcriptions } = library;
  const objects: Record<string, object> = { [OWNER_KEY]: { account } };
  if (transcriptions !== saved.transcriptions) {
    objects[getKey(library, 'transcriptions')] = transcriptions;
  }
  if (sheets.sync !== saved.sheets.sync) {
    objects[getKey(library, 'sync')] = sheets.sync;
  }
  if (sheets.index !== saved.sheets.index) {
    const shards = getChangedShards(saved.sheets.index, sheets.index);
    for (const [name, shard] of Object.entries(shards)) {
      objects[getKey(library, `index/${name}`)] = shard;
    }
  }
  return objects;
}

/**
 * Stores each user's library under its own key prefix. A save is one
 * transaction, so documents, index, outbox and cursor always agree.
 */
export class LibraryStorage {
  private readonly storage: Storage;
  private readonly mutex = new Mutex();
  private savedLibrary = EMPTY_LIBRARY;
  private savedDocuments = new WeakSet<Sheet>();

  constructor(storage: Storage) {
    this.storage = storage;
  }

  /** Reads the library that was saved last. */
  async restoreLibrary(): Promise<Library> {
    const owner = await readObject<Owner>(this.storage, OWNER_KEY);
    this.savedLibrary = await this.readLibrary(owner ?? EMPTY_LIBRARY);
    return this.savedLibrary;
  }

  /** Reads everything but the documents. */
  async readLibrary(owner: Owner): Promise<Library> {
    const [sync, transcriptions, ...shards] = await Promise.all([
      readObject<SyncState>(this.storage, getKey(owner, 'sync')),
      readObject<TranscriptionsState>(
        this.storage,
        getKey(owner, 'transcriptions'),
      ),
      ...SHARD_NAMES.map(name =>
        readObject<SheetIndex>(this.storage, getKey(owner, `index/${name}`)),
      ),
    ]);
    return {
      account: owner.account,
      sheets: {
        index: Object.assign({}, ...shards),
        documents: {},
        sync: sync ?? EMPTY_LIBRARY.sheets.sync,
      },
      transcriptions: transcriptions ?? EMPTY_LIBRARY.transcriptions,
    };
  }

  readDocument(owner: Owner, sheetId: string): Promise<Sheet | null> {
    return this.mutex.runExclusive(async () => {
      const sheet = await readObject<Sheet>(
        this.storage,
        getKey(owner, `sheet/${sheetId}`),
      );
      if (sheet) {
        this.savedDocuments.add(sheet);
      }
      return sheet;
    });
  }

  /** Calls `getLibrary` when the previous save has finished, so queued saves coalesce. */
  saveLibrary(getLibrary: () => Library): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { account, sheets, transcriptions } = getLibrary();
      if (account?.id !== this.savedLibrary.account?.id) {
        this.savedLibrary = { ...EMPTY_LIBRARY, account };
        this.savedDocuments = new WeakSet();
      }
      await this.writeChanges({ account, sheets, transcriptions });
    });
  }

  deleteLibrary(owner: Owner): Promise<void> {
    return deleteObjects(this.storage, [getKey(owner, '')]);
  }

  private async writeChanges(library: Library): Promise<void> {
    const { index, documents } = library.sheets;
    const objects = getChangedObjects(this.savedLibrary, library);
    const changedSheets = Object.values(documents).filter(
      sheet => !this.savedDocuments.has(sheet),
    );
    for (const sheet of changedSheets) {
      objects[getKey(library, `sheet/${sheet.id}`)] = sheet;
    }
    await writeObjects(this.storage, objects);

    const removedIds = Object.keys(this.savedLibrary.sheets.index).filter(
      id => !(id in index),
    );
    changedSheets.forEach(sheet => this.savedDocuments.add(sheet));
    this.savedLibrary = library;
    if (removedIds.length > 0) {
      await deleteObjects(
        this.storage,
        removedIds.map(id => getKey(library, `sheet/${id}`)),
      );
    }
  }
}
