import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { DecodedAudio } from '../services/audio';
import { useServices } from '../services/ServicesContext';
import { playAudioFile, type FilePlayerState } from './filePlayer';
import { useAudioOutput } from './useAudioOutput';

export interface AudioFilePlayer extends FilePlayerState {
  play(fromSec: number): void;
  stop(): void;
}

/**
 * Plays a file of the `files` service. The whole file is decoded into memory,
 * so it must be no longer than an excerpt.
 */
export function useAudioFilePlayer(
  getPath: () => string | Promise<string>,
): AudioFilePlayer {
  const { audio } = useServices();
  const output = useAudioOutput();
  const [state, setState] = useState<FilePlayerState>({
    status: 'idle',
    positionSec: 0,
  });
  const cache = useRef<{ path: string; decoded: DecodedAudio }>(null);
  const stopPlayback = useRef<() => void>(null);

  const stop = useCallback(() => stopPlayback.current?.(), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  async function loadAudio(): Promise<DecodedAudio> {
    const path = await getPath();
    if (cache.current?.path !== path) {
      cache.current = { path, decoded: await audio.decodeFile(path) };
    }
    return cache.current.decoded;
  }

  function play(fromSec: number): void {
    stop();
    stopPlayback.current = playAudioFile(
      output,
      loadAudio(),
      fromSec,
      setState,
    );
  }

  return { ...state, play, stop };
}
