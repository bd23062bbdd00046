import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import {
  ScorePlayer,
  type PlayerSettings,
  type PlayerState,
} from './scorePlayer';
import { useAudioOutput } from './useAudioOutput';

/** Returns a stable player that follows `settings` and pauses when the screen is left. */
export function useScorePlayer(settings: PlayerSettings): ScorePlayer {
  const output = useAudioOutput();
  const [player] = useState(() => new ScorePlayer(output, settings));
  useLayoutEffect(() => player.configure(settings));
  useFocusEffect(useCallback(() => () => player.pause(), [player]));
  return player;
}

/** Renders again only when the selected value changes. */
export function usePlayerState<Value>(
  player: ScorePlayer,
  select: (state: PlayerState) => Value,
): Value {
  return useSyncExternalStore(player.subscribe, () =>
    select(player.getState()),
  );
}
