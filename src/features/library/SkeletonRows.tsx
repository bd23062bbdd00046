import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { createThemedStyles } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';

const ROW_OPACITIES = [1, 0.7, 0.4];
const LINE_WIDTHS = ['60%', '85%', '45%'] as const;

/** The outline of a list of sheets that is loading. */
export function SkeletonRows({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-busy style={styles.list}>
      <SectionLabel label={label} />
      {ROW_OPACITIES.map(opacity => (
        <Card key={opacity} aria-hidden style={[styles.row, { opacity }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map(width => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: spacing.gap },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gap,
  },
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryTint,
  },
  lines: { flex: 1, gap: 10 },
  line: {
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
