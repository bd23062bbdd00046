import type { ReactElement } from 'react';
import { getSpokenSyllable } from '../music/solfa/naming';
import { Text, type TextProps } from '../ui/Text';

const HIGH_OCTAVE_TICK = 'ˈ';
const LOW_OCTAVE_TICK = 'ˌ';

interface SolfaLineProps extends Omit<TextProps, 'children' | 'variant'> {
  /** Solfa with "¹" and "₁" as octave marks, as `formatOpeningSolfa` returns it. */
  solfa: string;
}

/** One line of solfa as plain text, light enough for list rows. */
export function SolfaLine({
  solfa,
  ...textProps
}: SolfaLineProps): ReactElement {
  const syllables = solfa.match(/[a-z]+/g) ?? [];
  return (
    <Text
      variant="solfa"
      numberOfLines={1}
      accessibilityLabel={syllables.map(getSpokenSyllable).join(' ')}
      {...textProps}
    >
      {solfa.replace(/¹/g, HIGH_OCTAVE_TICK).replace(/₁/g, LOW_OCTAVE_TICK)}
    </Text>
  );
}
