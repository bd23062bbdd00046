import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { createThemedStyles } from './theme';

/** The card that music is drawn on. It fills its parent. */
export function ScoreFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.card}>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.scoreBackground,
  },
}));
