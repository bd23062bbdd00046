import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import type { ScorePlayer } from '../../audio/scorePlayer';
import { usePlayerState } from '../../audio/useScorePlayer';
import { formatDuration } from '../../i18n/formatDuration';
import { ProgressBar } from '../../ui/ProgressBar';
import { RoundButton } from '../../ui/RoundButton';
import { FIXED_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';

const PLAY_BUTTON_SIZE = 58;

export function PlayButton({ player }: { player: ScorePlayer }): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useBreakpoints();
  const isPlaying = usePlayerState(player, state => state.isPlaying);
  return (
    <RoundButton
      icon={isPlaying ? Pause : Play}
      label={t(isPlaying ? 'sheet.pause' : 'sheet.play')}
      size={isShort ? sizes.touchTarget : PLAY_BUTTON_SIZE}
      onPress={() => (isPlaying ? player.pause() : player.play())}
    />
  );
}

interface PlaybackProgressProps {
  player: ScorePlayer;
  barCount: number;
}

/** Shows the whole length until playback starts, and the elapsed time from then on. A tap seeks. */
export function PlaybackProgress({
  player,
  barCount,
}: PlaybackProgressProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useBreakpoints();
  const { tick, barNumber, elapsedSec } = usePlayerState(
    player,
    state => state,
  );
  const durationSec = useSyncExternalStore(
    player.subscribe,
    player.getDurationSec,
  );
  const [width, setWidth] = useState(1);
  const tapGesture = useTapGesture({
    disableReanimated: true,
    onActivate: event => player.seekFraction(event.x / width),
  });
  const labels = [
    t('sheet.barOfCount', { bar: Math.max(barNumber, 1), barCount }),
    formatDuration(tick === null ? durationSec : elapsedSec),
  ];
  return (
    <GestureDetector gesture={tapGesture}>
      <View
        style={styles.progress}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <ProgressBar
          fraction={elapsedSec / durationSec}
          label={t('sheet.progress')}
        />
        <View style={styles.labels}>
          {labels.slice(0, isNarrow ? 1 : 2).map((label, index) => (
            <Text
              key={index}
              variant="caption"
              color="textSecondary"
              maxFontScale={FIXED_BAR_FONT_SCALE}
              numberOfLines={1}
            >
              {label}
            </Text>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 6,
    paddingTop: spacing.xs,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
