import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';
import { useBreakpoints } from './useBreakpoints';

const COMPACT_FONT_SIZE = 22;

/** The heading of a card, a state or a bottom sheet. `size` applies only in a tall window. */
export function LargeTitle({ size, ...textProps }: TextProps): ReactElement {
  const { isTall } = useBreakpoints();
  return (
    <Text
      role="heading"
      variant="display"
      size={isTall ? size : COMPACT_FONT_SIZE}
      maxFontScale={1.65}
      {...textProps}
    />
  );
}
