import type { ReactElement } from 'react';
import {
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme } from './theme';
import { fonts, typography, type ColorName, type TextVariant } from './tokens';

const MAX_FONT_SCALE = 2;

/** The limit for text in bars of fixed size: headers, docks, tabs and tiles. */
export const FIXED_BAR_FONT_SCALE = 1.25;

/** African letters and combining tone marks, which Inter and Bricolage misplace or lack. */
const EXTENDED_LATIN_PATTERN = /[\u0180-\u02af\u1e00-\u1eff]|[\u0300-\u036f]/;

interface TextAppearance {
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces the variant's font size; the line height follows. */
  size?: number;
  maxFontScale?: number;
}

export interface TextProps extends NativeTextProps, TextAppearance {
  align?: TextStyle['textAlign'];
}

function selectFontFamily(variantFamily: string, content: unknown): string {
  const isExtended =
    typeof content === 'string' && EXTENDED_LATIN_PATTERN.test(content);
  if (!isExtended || variantFamily === fonts.solfa) {
    return variantFamily;
  }
  return variantFamily === fonts.regular ? fonts.extended : fonts.extendedBold;
}

/** The returned style includes the system font scale: pair it with `allowFontScaling={false}`. */
export function useTextStyle(
  {
    variant = 'body',
    color = 'textPrimary',
    size = typography[variant].fontSize,
    maxFontScale = MAX_FONT_SCALE,
  }: TextAppearance,
  content: unknown,
): TextStyle {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const base = typography[variant];
  const fontSize = size * Math.min(fontScale, maxFontScale);
  return {
    color: colors[color],
    fontFamily: selectFontFamily(base.fontFamily, content),
    fontSize,
    lineHeight: Math.round((fontSize * base.lineHeight) / base.fontSize),
  };
}

export function Text({
  variant,
  color,
  size,
  maxFontScale,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const textStyle = useTextStyle(
    { variant, color, size, maxFontScale },
    textProps.children,
  );
  return (
    <NativeText
      {...textProps}
      allowFontScaling={false}
      style={[textStyle, { textAlign: align }, style]}
    />
  );
}
