import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 180;

interface CollapsibleProps {
  isCollapsed: boolean;
  children: ReactNode;
}

/** Slides its content out of view. Tall content scrolls, so it never takes all the space. */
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
    <ScrollView alwaysBounceVertical={false} style={styles.viewport}>
      <Animated.View style={slide}>
        <View
          aria-hidden={isCollapsed}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
      </Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, maxHeight: '70%' },
});
