import { useCallback, useEffect, useState } from 'react';
import type { SolfaReading } from '../../music/importers/solfa/parseSolfa';
import { useServices } from '../../services/ServicesContext';
import { SOLFA_DRAFT_KEY } from '../../sync/storage/libraryStorage';

/** What is kept on the phone until the sheet is saved. */
export interface SolfaDraft {
  text: string;
  reading: Partial<SolfaReading>;
}

interface StoredDraft {
  /** Undefined until it has been read. */
  draft?: SolfaDraft;
  hasFailed: boolean;
  retry: () => void;
}

const EMPTY_DRAFT: SolfaDraft = { text: '', reading: {} };

/** Reads the draft that the user left. */
export function useStoredDraft(): StoredDraft {
  const { storage } = useServices();
  const [draft, setDraft] = useState<SolfaDraft>();
  const [hasFailed, setHasFailed] = useState(false);
  const readDraft = useCallback(() => {
    setHasFailed(false);
    storage
      .getItem(SOLFA_DRAFT_KEY)
      .then(json => setDraft(json ? JSON.parse(json) : EMPTY_DRAFT))
      .catch(() => setHasFailed(true));
  }, [storage]);
  useEffect(readDraft, [readDraft]);
  return { draft, hasFailed, retry: readDraft };
}

/** Stores the draft on every change. Returns whether the last write failed. */
export function useDraftWriter({ text, reading }: SolfaDraft): boolean {
  const { storage } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    storage.setItem(SOLFA_DRAFT_KEY, JSON.stringify({ text, reading })).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }, [storage, text, reading]);
  return hasFailed;
}
