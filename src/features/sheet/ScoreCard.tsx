import type { ComponentProps, ReactElement } from 'react';
import { ScoreView } from '../../notation/view/ScoreView';
import { Card } from '../../ui/Card';
import { createThemedStyles } from '../../ui/theme';
import { usePreference } from '../preferences/usePreference';

type ScoreCardProps = Omit<
  ComponentProps<typeof ScoreView>,
  'notation' | 'naming' | 'zoom' | 'onZoomChange'
>;

/** The music, in the notation, solfa names and size that the user prefers. */
export function ScoreCard(props: ScoreCardProps): ReactElement {
  const styles = useStyles();
  const [notation] = usePreference('notation');
  const [naming] = usePreference('solfaNaming');
  const [zoom, setZoom] = usePreference('scoreScale');
  return (
    <Card isPadded={false} style={styles.card}>
      <ScoreView
        {...props}
        notation={notation}
        naming={naming}
        zoom={zoom}
        onZoomChange={setZoom}
      />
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
