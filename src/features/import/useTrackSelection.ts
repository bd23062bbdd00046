import { useDeferredValue, useMemo, useState } from 'react';
import {
  reduceScore,
  type ImportResult,
} from '../../music/importers/reduction/reduceScore';
import type { ImportDraft } from './useImport';

interface Reduction {
  /** Undefined when no track is selected, or when `error` is set. */
  result?: ImportResult;
  error?: unknown;
}

interface TrackSelection extends Reduction {
  selectedIndexes: number[];
  /** `result` does not reflect the latest selection yet. */
  isPending: boolean;
  setSelectedIndexes: (indexes: number[]) => void;
}

function reduceDraft(
  { parsed, result }: ImportDraft,
  trackIndexes: number[] | undefined,
): Reduction {
  if (!trackIndexes) {
    return { result };
  }
  try {
    return trackIndexes.length > 0
      ? { result: reduceScore(parsed, trackIndexes) }
      : {};
  } catch (error) {
    return { error };
  }
}

/** The switches respond at once, and the score is rebuilt in a later render. */
export function useTrackSelection(draft: ImportDraft): TrackSelection {
  const [chosenIndexes, setSelectedIndexes] = useState<number[]>();
  const deferredIndexes = useDeferredValue(chosenIndexes);
  const reduction = useMemo(
    () => reduceDraft(draft, deferredIndexes),
    [draft, deferredIndexes],
  );
  const sungTracks = draft.result.tracks.filter(
    track => track.partNames.length > 0,
  );
  return {
    ...reduction,
    selectedIndexes: chosenIndexes ?? sungTracks.map(track => track.index),
    isPending: deferredIndexes !== chosenIndexes,
    setSelectedIndexes,
  };
}
