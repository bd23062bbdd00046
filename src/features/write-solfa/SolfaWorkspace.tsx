import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { SolfaProblem } from '../../music/importers/solfa/problems';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { useDialogs } from '../../ui/useDialogs';
import { HeadingsSheet } from './HeadingsSheet';
import { isUnfinished } from './problemNotice';
import { SignsSheet } from './SignsSheet';
import { SolfaDock } from './SolfaDock';
import { SolfaField } from './SolfaField';
import { SolfaHeader } from './SolfaHeader';
import { SolfaNotices } from './SolfaNotices';
import { SolfaPreview } from './SolfaPreview';
import { usePreviewPlayback } from './usePreviewPlayback';
import { useSolfaEditor } from './useSolfaEditor';
import type { SolfaDraft } from './useStoredDraft';

/** The preview above the text and keypad, or beside them on a phone in landscape. */
export function SolfaWorkspace({ draft }: { draft: SolfaDraft }): ReactElement {
  const { isShort } = useBreakpoints();
  const editor = useSolfaEditor(draft);
  const dialogs = useDialogs<'headings' | 'signs'>();
  const [usesKeypad, setUsesKeypad] = useState(true);
  const inputRef = useRef<TextInput>(null);
  const { result, parsedSelection } = editor;
  const { player, cursorTick } = usePreviewPlayback(result.score);
  const problems = useMemo(
    () =>
      result.problems.filter(
        problem => !isUnfinished(problem, parsedSelection),
      ),
    [result, parsedSelection],
  );

  function toggleKeypad(): void {
    setUsesKeypad(!usesKeypad);
    // The input is mounted anew, and must be given the selection again.
    editor.selectRange(editor.selection);
  }

  function showProblem({ range }: SolfaProblem): void {
    inputRef.current?.focus();
    editor.selectRange(range);
  }

  return (
    <Screen
      isWide={isShort}
      isScrollable={false}
      header={<SolfaHeader editor={editor} />}
    >
      <View style={[styles.panes, isShort && styles.row]}>
        <View style={styles.growingPane}>
          <SolfaPreview
            editor={editor}
            problems={problems}
            cursorTick={cursorTick}
          />
          <SolfaNotices
            editor={editor}
            problem={problems[0]}
            onShowProblem={showProblem}
          />
        </View>
        <View style={isShort ? styles.growingPane : styles.pane}>
          <SolfaField
            inputRef={inputRef}
            editor={editor}
            usesKeypad={usesKeypad}
          />
          <SolfaDock
            editor={editor}
            usesKeypad={usesKeypad}
            player={player}
            onToggleKeypad={toggleKeypad}
            onOpenDialog={dialogs.open}
          />
        </View>
      </View>
      <HeadingsSheet {...dialogs.getProps('headings')} editor={editor} />
      <SignsSheet {...dialogs.getProps('signs')} applyEdit={editor.applyEdit} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.margin },
  pane: { flexShrink: 1, gap: spacing.sm },
  growingPane: { flex: 1, gap: spacing.sm, justifyContent: 'flex-end' },
});
