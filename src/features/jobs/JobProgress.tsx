import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectIsOnline } from '../../sync/statusSlice';
import { useAppSelector } from '../../sync/storeHooks';
import { Banner } from '../../ui/Banner';
import { LargeTitle } from '../../ui/LargeTitle';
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

function getHintKey(stage: Stage): 'waiting' | 'uploading' | 'running' {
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
  const { isTall } = useBreakpoints();
  const { stage, fraction, draft, job } = transcription;
  const isOnline = useAppSelector(selectIsOnline);
  const heading = t(`jobs.stages.${stage}`);
  useAnnouncement(heading);

  return (
    <>
      {isRunning(stage) && !isOnline && (
        <Banner icon={CloudOff} message={t('jobs.offline')} />
      )}
      <View style={[styles.status, !isTall && styles.compactStatus]}>
        {isRunning(stage) ? (
          <MovingWaveform height={isTall ? 120 : 56} />
        ) : (
          <View style={styles.tile}>
            <IconTile icon={STAGE_ICONS[stage]} />
          </View>
        )}
        <LargeTitle size={24} align="center">
          {heading}
        </LargeTitle>
        {isRunning(stage) && (
          <ProgressBar
            height={8}
            fraction={fraction}
            label={t('jobs.progress')}
          />
        )}
        {stage !== 'done' && (
          <Text color="textSecondary" align="center">
            {t(`jobs.hints.${getHintKey(stage)}`)}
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
  compactStatus: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  tile: { alignItems: 'center' },
});
