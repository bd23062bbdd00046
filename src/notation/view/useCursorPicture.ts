import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect, useRef, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getCursorRange, type PageRange } from './revealedRanges';
import type { ScoreFlow } from './ScoreFlow';
import type { ScorePainter } from './ScorePainter';

const NO_CURSOR = -1;

/**
 * Keeps a picture of the cursor in a shared value, so that moving it renders no
 * component. When it enters a system, that system and the next scroll into view.
 */
export function useCursorPicture(
  cursorTick: SharedValue<number> | undefined,
  flow: ScoreFlow,
  painter: ScorePainter,
  revealRange: (range: PageRange) => void,
  lastLoopedBar: number | undefined,
): SharedValue<SkPicture> {
  const [emptyPicture] = useState(() =>
    painter.recordCursor(undefined, NO_CURSOR),
  );
  const picture = useSharedValue(emptyPicture);
  const followedTick = useRef(NO_CURSOR);

  const moveCursor = useCallback(
    (tick: number) => {
      const system = flow.findSystemAtTick(tick);
      picture.set(painter.recordCursor(system, tick));
      if (system && system.block.startTick !== followedTick.current) {
        revealRange(getCursorRange(flow, system, lastLoopedBar));
      }
      followedTick.current = system?.block.startTick ?? NO_CURSOR;
    },
    [flow, lastLoopedBar, painter, picture, revealRange],
  );

  useEffect(
    () => moveCursor(cursorTick?.get() ?? NO_CURSOR),
    [cursorTick, moveCursor],
  );
  useAnimatedReaction(
    () => cursorTick?.get() ?? NO_CURSOR,
    (tick, previousTick) => {
      if (tick !== previousTick) {
        scheduleOnRN(moveCursor, tick);
      }
    },
  );
  return picture;
}
