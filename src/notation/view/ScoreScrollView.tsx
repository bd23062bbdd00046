import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useNativeGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { type AnimatedRef } from 'react-native-reanimated';

const MAX_TAP_DISTANCE = 10;

interface ScoreScrollViewProps {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  contentHeight: number;
  /** Receives a point of the content, which includes the scroll offset. */
  onTap: (x: number, y: number) => void;
  onPinch: (scale: number) => void;
  onPinchEnd: (scale: number) => void;
  children: ReactNode;
}

/** The transparent layer over the canvas that scrolls and takes taps and pinches. */
export function ScoreScrollView({
  scrollRef,
  contentHeight,
  onTap,
  onPinch,
  onPinchEnd,
  children,
}: ScoreScrollViewProps): ReactElement {
  const scrollGesture = useNativeGesture();
  const pinchGesture = usePinchGesture({
    disableReanimated: true,
    onUpdate: event => onPinch(event.scale),
    onDeactivate: event => onPinchEnd(event.scale),
  });
  const scrollAndPinch = useSimultaneousGestures(scrollGesture, pinchGesture);
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => onTap(event.x, event.y),
  });
  return (
    <GestureDetector gesture={scrollAndPinch} touchAction="pan-y">
      <Animated.ScrollView
        ref={scrollRef}
        testID="score"
        scrollEventThrottle={16}
        nestedScrollEnabled
      >
        <GestureDetector gesture={tapGesture} touchAction="pan-y">
          <View collapsable={false} style={{ height: contentHeight }}>
            {children}
          </View>
        </GestureDetector>
      </Animated.ScrollView>
    </GestureDetector>
  );
}
