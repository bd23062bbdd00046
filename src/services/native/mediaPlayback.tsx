import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  Audio,
  AudioContext,
  type AudioTagHandle,
} from 'react-native-audio-api';
import type { AudioGraph } from '../audio';
import type { MediaPlayback, MediaPlaybackProps } from '../mediaPlayback';
import { useServices } from '../ServicesContext';

function NativeMediaPlayback({
  path,
  startSec,
  ...listeners
}: MediaPlaybackProps): ReactElement | null {
  const { audio } = useServices();
  const handle = useRef<AudioTagHandle>(null);
  const hasStarted = useRef(false);
  const [graph, setGraph] = useState<AudioGraph>();
  const reportInterruption = useEffectEvent(listeners.onEnded);
  const reportError = useEffectEvent(listeners.onError);

  useEffect(() => {
    const removeListener = audio.addInterruptionListener(() =>
      reportInterruption(),
    );
    const output = audio.startOutput();
    output.then(setGraph, () => reportError());
    return () => {
      removeListener();
      void Promise.allSettled([output.then(audio.stopOutput)]);
    };
  }, [audio]);

  /** The library loads the file again, and reports that, when it reaches the end. */
  function handleLoad(): void {
    if (!hasStarted.current) {
      hasStarted.current = true;
      handle.current?.seekToTime(startSec);
      handle.current?.play();
    }
  }

  if (!(graph instanceof AudioContext)) {
    return null;
  }
  return (
    <Audio
      {...listeners}
      ref={handle}
      context={graph}
      source={`file://${path}`}
      onLoad={handleLoad}
    />
  );
}

export function createNativeMediaPlayback(): MediaPlayback {
  return NativeMediaPlayback;
}
