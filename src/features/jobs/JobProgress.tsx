import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectIsOnline } from '../../sync/statusSlice';
import { useAppSelector } from '../../sync/storeHooks';
import { Banner } from '../../ui/Banner';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { IconTile } from '../../ui/Tile';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { JobSteps } from './JobSteps';
import { MovingWaveform } from './MovingWaveform';
import { STAGE_ICONS } from './stageIcons';
import {
  isRunning,
  isWaiting,
  type Stage,
  type Transcription,
} from './transcriptionProgress';

function getAdviceKey(stage: Stage): 'waiting' | 'uploading' | 'running' {
  if (isWaiting(stage)) {
    return 'waiting';
  }
  return stage === 'uploading' ? 'uploading' : 'running';
}

export function JobProgress({
  transcription,
}: {
  transcription: Transcription;
}): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isShort } = useBreakpoints();
  const { stage, fraction, draft, job } = transcription;
  const isOnline = useAppSelector(selectIsOnline);
  const heading = t(`jobs.stages.${stage}`);
  useAnnouncement(heading);

  return (
    <>
      {isRunning(stage) && !isOnline && (
        <Banner icon={CloudOff} message={t('jobs.offline')} />
      )}
      <View style={styles.status}>
        {isRunning(stage) ? (
          <MovingWaveform height={isNarrow || isShort ? 56 : 120} />
        ) : (
          <View style={styles.tile}>
            <IconTile icon={STAGE_ICONS[stage]} />
          </View>
        )}
        <Text
          role="heading"
          variant="heading"
          maxFontScale={1.4}
          align="center"
        >
          {heading}
        </Text>
        {isRunning(stage) && (
          <ProgressBar
            height={8}
            fraction={fraction}
            label={t('jobs.progress')}
          />
        )}
        {stage !== 'done' && (
          <Text color="textSecondary" align="center">
            {t(`jobs.advice.${getAdviceKey(stage)}`)}
          </Text>
        )}
      </View>
      <JobSteps stage={stage} isLink={(job ?? draft)?.source === 'link'} />
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.margin,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tile: { alignItems: 'center' },
});
