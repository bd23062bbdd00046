import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../i18n/formatDuration';
import { MAX_EXCERPT_SEC } from '../../sync/transcriptions/draft';
import { CardLabel } from '../../ui/CardLabel';
import { ColorDot } from '../../ui/ColorDot';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { Waveform } from '../../ui/Waveform';
import { getBarHeight } from './levels';
import type { RecorderState } from './takeRecorder';

/** The timer and the latest seconds of sound. */
export function TakeDisplay({
  status,
  durationSec,
  levels,
}: RecorderState): ReactElement {
  const { t } = useTranslation();
  const { isTall } = useBreakpoints();
  const isRecording = status === 'recording';
  const waveformHeight = isTall ? 160 : 64;
  return (
    <View style={styles.display}>
      <View style={styles.timer}>
        <View style={styles.status}>
          {isRecording && <ColorDot color="danger" />}
          <CardLabel
            color={isRecording ? 'danger' : 'textSecondary'}
            label={t(`record.statuses.${status}`)}
          />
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
      {status === 'ready' ? (
        <View style={[styles.instructions, { minHeight: waveformHeight }]}>
          <Text variant="bodyStrong" maxFontScale={1.4} align="center">
            {t('record.instruction')}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontScale={1.4}
            align="center"
          >
            {t('record.tip')}
          </Text>
        </View>
      ) : (
        <Waveform
          height={waveformHeight}
          getBarHeights={barCount => levels.slice(-barCount).map(getBarHeight)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  timer: { alignItems: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  instructions: { justifyContent: 'center', gap: 2 },
  time: { fontVariant: ['tabular-nums'] },
});
