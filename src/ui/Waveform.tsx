import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme';

const BAR_WIDTH = 4.5;
const BAR_SPACING = 7;

interface WaveformProps {
  height: number;
  /** Returns heights from 0 to 1 for the bars that fit. Missing bars are drawn as dots. */
  getBarHeights: (barCount: number) => number[];
  /** The share of the bars that is drawn in the accent colour. */
  highlightedFraction?: number;
}

/** Draws all bars as two paths, so that a live meter updates two native views. */
export function Waveform({
  height,
  getBarHeights,
  highlightedFraction = 1,
}: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const barCount = Math.floor(width / BAR_SPACING);
  const barHeights = getBarHeights(barCount);
  const bars = Array.from({ length: barCount }, (_, index) => {
    const x = ((index + 0.5) * width) / barCount;
    const length = Math.max(
      0.1,
      (barHeights[index] ?? 0) * (height - BAR_WIDTH),
    );
    return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(
      1,
    )}v${length.toFixed(1)}`;
  });
  const highlightedCount = Math.round(barHeights.length * highlightedFraction);
  const stroke = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          {...stroke}
          stroke={colors.primary}
          d={bars.slice(0, highlightedCount).join('')}
        />
        <Path
          {...stroke}
          stroke={colors.borderHighlight}
          d={bars.slice(highlightedCount).join('')}
        />
      </Svg>
    </View>
  );
}

/** Returns bar heights that suggest sung phrases, for where there is no real sound to draw. */
export function getIllustrationHeights(barCount: number, phase = 0): number[] {
  return Array.from({ length: barCount }, (_, index) => {
    const syllable = Math.abs(Math.sin(index * 0.46 + phase));
    const phrase = 0.68 + 0.32 * Math.cos(index * 0.19 - phase / 2);
    return 0.08 + 0.92 * syllable ** 1.5 * phrase;
  });
}
