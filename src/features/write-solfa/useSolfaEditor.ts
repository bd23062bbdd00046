import {
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  parseSolfa,
  type SolfaReading,
  type SolfaResult,
} from '../../music/importers/solfa/parseSolfa';
import type { TextRange } from '../../music/importers/solfa/problems';
import {
  createHistory,
  recordEdit,
  recordTyping,
  undoEdit,
  type EditHistory,
} from './editHistory';
import { createEditorText, type EditorText, type TextEdit } from './editorText';
import { useDraftWriter, type SolfaDraft } from './useStoredDraft';

/** Applies an edit to the latest text and returns the result. Its identity is stable. */
export type ApplyEdit = (edit: TextEdit) => EditorText;

export interface SolfaEditor extends EditorText {
  /** May lag behind `text`, so that a key press never waits for the parser. */
  result: SolfaResult;
  /** The selection that belongs to `result`. */
  parsedSelection: TextRange;
  /** Unset once the user types or moves the caret: a forced selection disturbs keyboards. */
  selectionRequest?: TextRange;
  reading: Partial<SolfaReading>;
  canUndo: boolean;
  hasStorageFailed: boolean;
  applyEdit: ApplyEdit;
  typeText: (text: string) => void;
  trackSelection: (selection: TextRange) => void;
  selectRange: (selection: TextRange) => void;
  changeReading: (reading: Partial<SolfaReading>) => void;
  undo: () => void;
}

export function useSolfaEditor(draft: SolfaDraft): SolfaEditor {
  const [history, setHistory] = useState(() =>
    createHistory(createEditorText(draft.text)),
  );
  const latestHistory = useRef(history);
  const [isSelectionForced, setIsSelectionForced] = useState(true);
  const [reading, setReading] = useState(draft.reading);
  const parsed = useDeferredValue(history.current);
  const result = useMemo(
    () => parseSolfa(parsed.text, reading),
    [parsed.text, reading],
  );
  const hasStorageFailed = useDraftWriter({
    text: history.current.text,
    reading,
  });

  const updateHistory = useCallback(
    (source: 'app' | 'input', update: (latest: EditHistory) => EditHistory) => {
      setIsSelectionForced(source === 'app');
      latestHistory.current = update(latestHistory.current);
      setHistory(latestHistory.current);
      return latestHistory.current.current;
    },
    [],
  );
  const applyEdit = useCallback<ApplyEdit>(
    edit =>
      updateHistory('app', latest => recordEdit(latest, edit(latest.current))),
    [updateHistory],
  );

  return {
    ...history.current,
    result,
    parsedSelection: parsed.selection,
    selectionRequest: isSelectionForced ? history.current.selection : undefined,
    reading,
    canUndo: history.past.length > 0,
    hasStorageFailed,
    applyEdit,
    typeText: text =>
      updateHistory('input', latest => recordTyping(latest, text)),
    trackSelection: selection =>
      updateHistory('input', latest =>
        recordEdit(latest, { ...latest.current, selection }),
      ),
    selectRange: selection => applyEdit(({ text }) => ({ text, selection })),
    changeReading: change => setReading({ ...reading, ...change }),
    undo: () => updateHistory('app', undoEdit),
  };
}
