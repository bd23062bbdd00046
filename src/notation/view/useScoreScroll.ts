import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useReducedMotion,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PageRange } from './revealedRanges';
import type { ScoreFlow } from './ScoreFlow';
import {
  DRAW_STEP,
  getDrawnRange,
  getRevealingOffset,
  PAGE_PADDING,
  type Viewport,
} from './viewport';

export type ScrollDirection = 'up' | 'down';

/** How far the page must move before its direction counts. */
const DIRECTION_THRESHOLD = 24;
/** Scrolling this soon after the view scrolled or resized itself is not the user's. */
const AUTOMATIC_SCROLL_MS = 600;

export interface ScoreScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  drawnRange: PageRange;
  /** Scrolls as little as shows `range`. */
  revealRange: (range: PageRange) => void;
}

export function useScoreScroll(
  flow: ScoreFlow,
  viewport: Viewport,
  onDirectionChange?: (direction: ScrollDirection) => void,
): ScoreScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const isMotionReduced = useReducedMotion();

  const [step, setStep] = useState(0);
  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / DRAW_STEP),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setStep, current);
      }
    },
  );

  const automaticUntilMs = useSharedValue(0);
  const referenceOffset = useSharedValue(0);
  useAnimatedReaction(
    () => Math.max(0, scrollOffset.get()),
    offset => {
      const distance = offset - referenceOffset.get();
      if (Math.abs(distance) > (offset === 0 ? 0 : DIRECTION_THRESHOLD)) {
        referenceOffset.set(offset);
        if (onDirectionChange && Date.now() > automaticUntilMs.get()) {
          scheduleOnRN(onDirectionChange, distance > 0 ? 'down' : 'up');
        }
      }
    },
  );
  useLayoutEffect(() => {
    automaticUntilMs.set(Date.now() + AUTOMATIC_SCROLL_MS);
  }, [automaticUntilMs, viewport.height]);

  // During an animated scroll, the offset that counts is the one at which it will end.
  const lastScroll = useRef({ y: 0, endMs: 0 });
  const getSettledOffset = useCallback(
    () =>
      Date.now() < lastScroll.current.endMs
        ? lastScroll.current.y
        : scrollOffset.get(),
    [scrollOffset],
  );
  const scrollTo = useCallback(
    (y: number, animated: boolean) => {
      if (y !== getSettledOffset()) {
        lastScroll.current = { y, endMs: Date.now() + AUTOMATIC_SCROLL_MS };
        automaticUntilMs.set(lastScroll.current.endMs);
        scrollRef.current?.scrollTo({ y, animated });
      }
    },
    [automaticUntilMs, getSettledOffset, scrollRef],
  );

  // When the lines reflow, the music that was at the top stays there.
  const shown = useRef({ flow, viewport });
  useLayoutEffect(() => {
    const before = shown.current;
    shown.current = { flow, viewport };
    if (
      before.viewport.pageWidth === viewport.pageWidth &&
      before.flow.layout.context.format.options ===
        flow.layout.context.format.options
    ) {
      return;
    }
    const topY = (scrollOffset.get() + PAGE_PADDING) / before.viewport.scale;
    const tick = before.flow.findSystemAtY(topY)?.block.startTick;
    const system = tick ? flow.findSystemAtTick(tick) : undefined;
    if (system) {
      scrollTo(system.top * viewport.scale, false);
    }
  }, [flow, viewport, scrollOffset, scrollTo]);

  const revealRange = useCallback(
    ({ top, bottom }: PageRange) =>
      scrollTo(
        getRevealingOffset(getSettledOffset(), top, bottom, viewport),
        !isMotionReduced,
      ),
    [getSettledOffset, isMotionReduced, scrollTo, viewport],
  );

  return {
    scrollRef,
    scrollOffset,
    drawnRange: getDrawnRange(step * DRAW_STEP, viewport),
    revealRange,
  };
}
