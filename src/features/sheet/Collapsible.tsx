import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 180;

interface CollapsibleProps {
  isCollapsed: boolean;
  children: ReactNode;
}

/** Slides its content up out of view, and gives the space to what follows. */
export function Collapsible({
  isCollapsed,
  children,
}: CollapsibleProps): ReactElement {
  const [height, setHeight] = useState(0);
  const slide = useAnimatedStyle(() => ({
    marginTop: withTiming(isCollapsed ? -height : 0, { duration: DURATION_MS }),
    opacity: withTiming(isCollapsed ? 0 : 1, { duration: DURATION_MS }),
  }));
  return (
    <View aria-hidden={isCollapsed} style={styles.clip}>
      <Animated.View style={slide}>
        <View onLayout={event => setHeight(event.nativeEvent.layout.height)}>
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
