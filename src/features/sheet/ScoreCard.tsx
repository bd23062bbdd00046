import type { ComponentProps, ReactElement } from 'react';
import { ScoreView } from '../../notation/view/ScoreView';
import { ScoreFrame } from '../../ui/ScoreFrame';
import { usePreference } from '../preferences/usePreference';

type ScoreCardProps = Omit<
  ComponentProps<typeof ScoreView>,
  'notation' | 'naming' | 'zoom' | 'onZoomChange'
>;

/** The music, in the notation, solfa names and size that the user prefers. */
export function ScoreCard(props: ScoreCardProps): ReactElement {
  const [notation] = usePreference('notation');
  const [naming] = usePreference('solfaNaming');
  const [zoom, setZoom] = usePreference('scoreScale');
  return (
    <ScoreFrame>
      <ScoreView
        {...props}
        notation={notation}
        naming={naming}
        zoom={zoom}
        onZoomChange={setZoom}
      />
    </ScoreFrame>
  );
}
