import { useCallback, useMemo, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { SolfaProblem } from '../../music/importers/solfa/problems';
import type { TitledScore } from '../../music/sheet';
import type { PressedNote } from '../../notation/view/noteLocation';
import { ScoreView } from '../../notation/view/ScoreView';
import { ScoreFrame } from '../../ui/ScoreFrame';
import { usePreference } from '../preferences/usePreference';
import { createCaret } from './editorText';
import { EmptyPreview } from './EmptyPreview';
import { findCaretBar } from './problemNotice';
import type { SolfaEditor } from './useSolfaEditor';

interface SolfaPreviewProps {
  editor: SolfaEditor;
  problems: SolfaProblem[];
  cursorTick: SharedValue<number>;
}

/** Shades the caret's bar and marks the bars with mistakes. A tap moves the caret. */
function PreviewScore({
  editor,
  problems,
  cursorTick,
  score,
}: SolfaPreviewProps & { score: TitledScore }): ReactElement {
  const [naming] = usePreference('solfaNaming');
  const { barLocations } = editor.result;
  const { applyEdit, parsedSelection } = editor;
  const caretBar = findCaretBar(barLocations, parsedSelection)?.barNumber;
  const shadedBars = useMemo(
    () =>
      caretBar === undefined
        ? undefined
        : { firstBar: caretBar, lastBar: caretBar },
    [caretBar],
  );
  const markedBars = useMemo(
    () =>
      problems.flatMap(problem =>
        'barNumber' in problem ? problem.barNumber : [],
      ),
    [problems],
  );
  const moveCaret = useCallback(
    ({ partName, noteIndex }: PressedNote) => {
      const part = score.parts.find(({ name }) => name === partName);
      const pressed = barLocations.find(
        bar =>
          bar.partName === partName &&
          bar.barNumber === part?.notes[noteIndex].bar,
      );
      if (pressed) {
        applyEdit(({ text }) => ({
          text,
          selection: createCaret(pressed.range.end),
        }));
      }
    },
    [score, barLocations, applyEdit],
  );

  return (
    <ScoreView
      score={score}
      notation="solfa"
      naming={naming}
      cursorTick={cursorTick}
      shadedBars={shadedBars}
      markedBars={markedBars}
      onNotePress={moveCaret}
    />
  );
}

export function SolfaPreview(props: SolfaPreviewProps): ReactElement {
  const { score } = props.editor.result;
  return (
    <ScoreFrame>
      {score ? (
        <PreviewScore {...props} score={score} />
      ) : (
        <EmptyPreview editor={props.editor} />
      )}
    </ScoreFrame>
  );
}
