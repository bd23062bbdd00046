import { useFocusEffect } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../i18n/formatDuration';
import { useServices } from '../../services/ServicesContext';
import { getDraftPath } from '../../sync/transcriptions/draft';
import { ProgressBar } from '../../ui/ProgressBar';
import { RoundButton } from '../../ui/RoundButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { Waveform } from '../../ui/Waveform';
import { getBarHeight, resampleLevels } from '../record/levels';
import type { ExcerptRange } from './excerptRange';

interface ExcerptPlayerProps {
  fileName: string;
  range: ExcerptRange;
  /** A take's levels. A picked file has none, and shows no waveform. */
  levels?: number[];
}

export function ExcerptPlayer({
  fileName,
  range,
  levels,
}: ExcerptPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { isTall } = useBreakpoints();
  const { files, mediaPlayback: MediaPlayback } = useServices();
  const { excerptStartSec: startSec, excerptEndSec: endSec } = range;
  const [status, setStatus] = useState<'stopped' | 'playing' | 'failed'>(
    'stopped',
  );
  const [playedSec, setPlayedSec] = useState(startSec);
  const stopPlaying = useCallback(() => setStatus('stopped'), []);
  useFocusEffect(useCallback(() => stopPlaying, [stopPlaying]));
  const failureMessage =
    status === 'failed' ? t('newSheet.preview.playbackFailed') : undefined;
  useAnnouncement(failureMessage);

  const isPlaying = status === 'playing';
  const positionSec = isPlaying ? playedSec : startSec;
  const fraction = (positionSec - startSec) / (endSec - startSec);

  function startPlaying(): void {
    setPlayedSec(startSec);
    setStatus('playing');
  }

  return (
    <View>
      {levels && (
        <View style={styles.waveform}>
          <Waveform
            height={isTall ? 120 : 56}
            highlightedFraction={isPlaying ? fraction : 1}
            getBarHeights={barCount =>
              resampleLevels(levels, barCount).map(getBarHeight)
            }
          />
        </View>
      )}
      <View style={styles.player}>
        <RoundButton
          size={54}
          icon={isPlaying ? Square : Play}
          label={t(
            isPlaying ? 'newSheet.preview.stop' : 'newSheet.preview.listen',
          )}
          onPress={isPlaying ? stopPlaying : startPlaying}
        />
        <View style={styles.progress}>
          <ProgressBar
            fraction={fraction}
            label={t('newSheet.preview.position')}
          />
          <View style={styles.times}>
            <Text variant="caption" color="textSecondary" maxFontScale={1.5}>
              {formatDuration(positionSec)}
            </Text>
            <Text variant="caption" color="textSecondary" maxFontScale={1.5}>
              {formatDuration(endSec)}
            </Text>
          </View>
        </View>
      </View>
      {failureMessage && (
        <Text
          role="alert"
          variant="caption"
          color="textSecondary"
          style={styles.failure}
        >
          {failureMessage}
        </Text>
      )}
      {isPlaying && (
        <MediaPlayback
          // Moving the start plays from the new start.
          key={startSec}
          path={getDraftPath(files, fileName)}
          startSec={startSec}
          onPositionChange={seconds =>
            seconds < endSec ? setPlayedSec(seconds) : stopPlaying()
          }
          onEnded={stopPlaying}
          onError={() => setStatus('failed')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { marginBottom: spacing.gap },
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.margin },
  progress: { flex: 1, gap: 6 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  failure: { marginTop: spacing.sm },
});
