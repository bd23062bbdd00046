import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { PreviewPlayer } from './previewPlayer';
import { useAudioOutput } from './useAudioOutput';

/** Returns a stable player of single notes and short phrases. */
export function usePreviewPlayer(): PreviewPlayer {
  const output = useAudioOutput();
  const [player] = useState(() => new PreviewPlayer(output));
  useFocusEffect(useCallback(() => () => player.stop(), [player]));
  return player;
}
