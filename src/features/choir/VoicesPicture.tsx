import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { PART_COLORS, radii, spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';

const SINGERS = [
  { partName: 'S', robeHeight: 50 },
  { partName: 'A', robeHeight: 60 },
  { partName: 'T', robeHeight: 70 },
  { partName: 'B', robeHeight: 80 },
] as const;

/** Four robed singers in the colours of their parts. Small screens keep the room for the controls. */
export function VoicesPicture(): ReactElement | null {
  const { colors } = useTheme();
  const { isNarrow, isShort } = useBreakpoints();
  if (isNarrow || isShort) {
    return null;
  }
  return (
    <View aria-hidden style={styles.picture}>
      {SINGERS.map(({ partName, robeHeight }) => {
        const backgroundColor = colors[PART_COLORS[partName]];
        return (
          <View key={partName} style={styles.singer}>
            <View style={[styles.head, { backgroundColor }]} />
            <View
              style={[styles.robe, { height: robeHeight, backgroundColor }]}
            >
              <Text variant="heading" maxFontScale={1} color="background">
                {partName}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    alignSelf: 'center',
    gap: 6,
    marginVertical: spacing.sm,
  },
  singer: { alignItems: 'center', gap: 4 },
  head: { width: 26, height: 26, borderRadius: radii.pill },
  robe: {
    width: 52,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 7,
    borderRadius: 12,
    borderTopLeftRadius: 26,
    borderTopRightRadius: 26,
  },
});
