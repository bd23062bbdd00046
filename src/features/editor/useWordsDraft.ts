import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { WORDS_DRAFT_KEY } from '../../sync/storage/libraryStorage';
import type { WordsDraft } from './wordsDraft';

interface StoredWordsDraft {
  sheetId: string;
  draft: WordsDraft;
}

/** The stored copy is only a backup: the draft on screen can be saved without it. */
function ignoreStorageError(): void {}

/**
 * Holds the words being typed. They are stored until the screen closes, because
 * the phone may end the app while the user copies the next verse from another.
 */
export function useWordsDraft(
  sheetId: string,
  initialDraft: WordsDraft,
): [WordsDraft, (draft: WordsDraft) => void] {
  const { storage } = useServices();
  const [typedDraft, setTypedDraft] = useState<WordsDraft>();

  useEffect(() => {
    async function restoreDraft(): Promise<void> {
      const stored: StoredWordsDraft | null = JSON.parse(
        (await storage.getItem(WORDS_DRAFT_KEY)) ?? 'null',
      );
      if (stored?.sheetId === sheetId) {
        setTypedDraft(current => current ?? stored.draft);
      }
    }
    restoreDraft().catch(ignoreStorageError);
    return () => {
      storage.removeItem(WORDS_DRAFT_KEY).catch(ignoreStorageError);
    };
  }, [storage, sheetId]);

  function setDraft(draft: WordsDraft): void {
    setTypedDraft(draft);
    storage
      .setItem(WORDS_DRAFT_KEY, JSON.stringify({ sheetId, draft }))
      .catch(ignoreStorageError);
  }

  return [typedDraft ?? initialDraft, setDraft];
}
