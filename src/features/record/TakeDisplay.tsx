import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDuration } from '../../i18n/formatDuration';
import { MAX_EXCERPT_SEC } from '../../sync/transcriptions/draft';
import { ColorDot } from '../../ui/ColorDot';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Waveform } from '../../ui/Waveform';
import { getBarHeight } from './levels';
import type { RecorderState } from './takeRecorder';

const TALL_WINDOW_HEIGHT = 720;

/** The timer and the latest seconds of sound. */
export function TakeDisplay({
  status,
  durationSec,
  levels,
}: RecorderState): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= TALL_WINDOW_HEIGHT;
  const isRecording = status === 'recording';
  return (
    <View style={styles.display}>
      <View style={styles.timer}>
        <View style={styles.status}>
          {isRecording && <ColorDot color="danger" />}
          <Text
            variant="title"
            size={12}
            maxFontScale={1.5}
            color={isRecording ? 'danger' : 'textSecondary'}
            style={styles.statusText}
          >
            {t(`record.statuses.${status}`)}
          </Text>
        </View>
        <Text
          role="timer"
          variant="display"
          size={isTall ? 92 : 54}
          maxFontScale={1.4}
          style={styles.time}
        >
          {formatDuration(durationSec)}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontScale={1.5}>
          {t('record.limit', { time: formatDuration(MAX_EXCERPT_SEC) })}
        </Text>
      </View>
      <Waveform
        height={isTall ? 160 : 64}
        getBarHeights={barCount => levels.slice(-barCount).map(getBarHeight)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  timer: { alignItems: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { letterSpacing: 1, textTransform: 'uppercase' },
  time: { fontVariant: ['tabular-nums'] },
});
