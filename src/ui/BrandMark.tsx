import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { useBreakpoints } from './useBreakpoints';

/** Each bar rises with its syllable's distance from doh. */
const BARS = [
  { syllable: 'd', semitones: 0 },
  { syllable: 'r', semitones: 2 },
  { syllable: 'm', semitones: 4 },
  { syllable: 'f', semitones: 5 },
  { syllable: 's', semitones: 7 },
];

export function BrandMark(): ReactElement {
  const { colors } = useTheme();
  const barWidth = useBreakpoints().isTall ? 46 : 32;
  return (
    <View aria-hidden style={[styles.mark, { gap: barWidth / 8 }]}>
      {BARS.map(({ syllable, semitones }) => {
        const isDoh = semitones === 0;
        return (
          <View
            key={syllable}
            style={{
              width: barWidth,
              height: barWidth * (1 + semitones / 5),
              paddingTop: barWidth / 6,
              borderRadius: barWidth / 3,
              backgroundColor: isDoh ? colors.primary : colors.primaryTint,
            }}
          >
            <Text
              variant="heading"
              size={barWidth / 2}
              maxFontScale={1}
              align="center"
              color={isDoh ? 'onPrimary' : 'primary'}
            >
              {syllable}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'flex-end', alignSelf: 'center' },
});
