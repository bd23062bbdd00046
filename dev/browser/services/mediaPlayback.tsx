import { useEffect, useState, type ReactElement } from 'react';
import type {
  MediaPlayback,
  MediaPlaybackProps,
} from '../../../src/services/mediaPlayback';
import { readBlob } from './files';

function BrowserMediaPlayback({
  path,
  startSec,
  onPositionChange,
  ...listeners
}: MediaPlaybackProps): ReactElement {
  const [objectUrl, setObjectUrl] = useState<string>();
  useEffect(() => {
    const pendingUrl = readBlob(path).then(URL.createObjectURL);
    void pendingUrl.then(setObjectUrl);
    return () => {
      void pendingUrl.then(URL.revokeObjectURL);
    };
  }, [path]);
  return (
    <audio
      {...listeners}
      autoPlay
      src={objectUrl && `${objectUrl}#t=${startSec}`}
      onTimeUpdate={event => onPositionChange(event.currentTarget.currentTime)}
    />
  );
}

export function createBrowserMediaPlayback(): MediaPlayback {
  return BrowserMediaPlayback;
}
