import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { PlayerSettings, ScorePlayer } from '../../audio/scorePlayer';
import { usePlayerState, useScorePlayer } from '../../audio/useScorePlayer';
import { useShowToast } from '../../ui/Toast';

const HIDDEN_CURSOR_TICK = -1;

export interface Playback {
  player: ScorePlayer;
  /** Follows the player without rendering, for `ScoreView`. */
  cursorTick: SharedValue<number>;
}

/** A player for a screen that shows a score. It tells the user when the phone refuses to sound. */
export function usePlayback(settings: PlayerSettings): Playback {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const player = useScorePlayer(settings);
  const cursorTick = useSharedValue(HIDDEN_CURSOR_TICK);
  const hasFailed = usePlayerState(player, state => state.hasFailed);

  useEffect(
    () =>
      player.subscribe(() =>
        cursorTick.set(player.getState().tick ?? HIDDEN_CURSOR_TICK),
      ),
    [cursorTick, player],
  );
  useEffect(() => {
    if (hasFailed) {
      showToast({ message: t('sheet.soundFailed') });
    }
  }, [hasFailed, showToast, t]);

  return { player, cursorTick };
}
