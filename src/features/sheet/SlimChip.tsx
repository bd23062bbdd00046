import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/Chip';
import { sizes, spacing } from '../../ui/tokens';

/** Half the gap between two chips. */
const HIT_SLOP = 3;

/** A chip for rows of six or seven. The gaps on either side complete its touch target. */
export function SlimChip({
  style,
  ...chipProps
}: ComponentProps<typeof Chip>): ReactElement {
  return (
    <Chip {...chipProps} hitSlop={HIT_SLOP} style={[styles.chip, style]} />
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget - 2 * HIT_SLOP,
    paddingHorizontal: spacing.xs,
  },
});
