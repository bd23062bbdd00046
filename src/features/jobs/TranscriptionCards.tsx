import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../sync/storeHooks';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { IconTile } from '../../ui/Tile';
import { spacing } from '../../ui/tokens';
import { STAGE_ICONS } from './stageIcons';
import {
  isRunning,
  selectTranscriptions,
  type Transcription,
} from './transcriptionProgress';

function getStatusText(
  { stage, draft, job }: Transcription,
  t: TFunction,
): string {
  if (draft?.refusal) {
    return t('jobs.refused');
  }
  if (job?.error) {
    return t(`jobs.failures.${job.error}.title`);
  }
  return job?.hymnOffer
    ? t('jobs.hymnOffer.title', { title: job.hymnOffer.title })
    : t(`jobs.stages.${stage}`);
}

function TranscriptionCard({
  transcription,
}: {
  transcription: Transcription;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { jobId, title, stage, fraction, draft } = transcription;

  function openTranscription(): void {
    if (draft?.status === 'editing') {
      navigation.navigate('Preview', { draftId: draft.id });
    } else {
      navigation.navigate('Job', { jobId });
    }
  }

  return (
    <Card
      isPadded={false}
      style={[styles.card, isRunning(stage) && styles.runningCard]}
      onPress={openTranscription}
    >
      <IconTile icon={STAGE_ICONS[stage]} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text
          variant="caption"
          color={
            stage === 'failed' || draft?.refusal ? 'danger' : 'textSecondary'
          }
          maxFontScale={1.5}
        >
          {getStatusText(transcription, t)}
        </Text>
        {isRunning(stage) && (
          <View style={styles.progress}>
            <ProgressBar fraction={fraction} label={t('jobs.progress')} />
          </View>
        )}
      </View>
      {!isRunning(stage) && (
        <Icon icon={ChevronRight} color="primary" size={20} />
      )}
    </Card>
  );
}

/** One card for each draft and each job that needs the user's attention. */
export function TranscriptionCards(): ReactElement[] {
  return useAppSelector(selectTranscriptions)
    .filter(({ job }) => !job || job.open)
    .map(transcription => (
      <TranscriptionCard
        key={transcription.jobId}
        transcription={transcription}
      />
    ));
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
  },
  runningCard: { borderColor: colors.primary, borderTopColor: colors.primary },
  texts: { flex: 1 },
  progress: { marginTop: 6 },
}));
