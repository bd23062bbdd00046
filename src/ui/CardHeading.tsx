import type { ReactElement } from 'react';
import { LargeTitle } from './LargeTitle';
import { Text } from './Text';

interface CardHeadingProps {
  title: string;
  message?: string;
}

/** The large title that opens a card. Its parent spaces the two texts. */
export function CardHeading({
  title,
  message,
}: CardHeadingProps): ReactElement {
  return (
    <>
      <LargeTitle>{title}</LargeTitle>
      {message !== undefined && (
        <Text color="textSecondary" maxFontScale={1.5}>
          {message}
        </Text>
      )}
    </>
  );
}
