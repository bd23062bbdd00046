import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from './theme';

/**
 * Draws a narrow strip and stretches it. react-native-svg rasterises on the CPU
 * at the view's size, which for a whole screen would take about 10 MB each.
 */
export function BackgroundGradient(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <View style={styles.strip}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.gradientTop} />
              <Stop offset="0.26" stopColor={colors.gradientMiddle} />
              <Stop offset="0.62" stopColor={colors.background} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', overflow: 'hidden' },
  strip: { width: '4%', height: '100%', transform: [{ scaleX: 40 }] },
});
