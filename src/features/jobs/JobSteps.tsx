import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { isWaiting, type Stage } from './transcriptionProgress';

const FILE_STEPS = ['upload', 'queue', 'analysis', 'result'] as const;
/** The worker fetches a link's audio, so a link is queued first. */
const LINK_STEPS = ['queue', 'fetch', 'analysis', 'result'] as const;

const STEPS_BY_STAGE: Partial<Record<Stage, string>> = {
  queued: 'queue',
  fetching: 'fetch',
  analysing: 'analysis',
};

type StepState = 'finished' | 'active' | 'pending';

function getStepState(
  steps: readonly string[],
  index: number,
  stage: Stage,
): StepState {
  const activeIndex = steps.indexOf(STEPS_BY_STAGE[stage] ?? steps[0]);
  if (stage === 'done' || index < activeIndex) {
    return 'finished';
  }
  return index === activeIndex ? 'active' : 'pending';
}

function StepMarker({
  state,
  isPaused,
}: {
  state: StepState;
  isPaused: boolean;
}): ReactElement {
  const { colors } = useTheme();
  if (state === 'finished') {
    return <Icon icon={CircleCheck} color="success" />;
  }
  if (state === 'pending') {
    return <Icon icon={Circle} color="borderHighlight" />;
  }
  return isPaused ? (
    <Icon icon={CirclePause} color="primary" />
  ) : (
    <ActivityIndicator
      aria-hidden
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

export function JobSteps({
  stage,
  isLink,
}: {
  stage: Stage;
  isLink: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { isTall } = useBreakpoints();
  const steps = isLink ? LINK_STEPS : FILE_STEPS;
  return (
    <Card style={isTall ? styles.steps : styles.compactSteps}>
      {steps.map((step, index) => {
        const state = getStepState(steps, index, stage);
        const name = t(`jobs.steps.${step}`);
        return (
          <View
            key={step}
            accessible
            aria-label={t(`jobs.stepStates.${state}`, { step: name })}
            style={isTall ? styles.step : styles.compactStep}
          >
            <StepMarker state={state} isPaused={isWaiting(stage)} />
            <Text
              variant={isTall ? 'bodyStrong' : 'small'}
              maxFontScale={1.4}
              color={state === 'pending' ? 'textSecondary' : 'textPrimary'}
            >
              {state === 'finished' ? t(`jobs.finishedSteps.${step}`) : name}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 18, padding: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.margin },
  compactSteps: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.gap,
  },
  compactStep: { flex: 1, alignItems: 'center', gap: spacing.xs },
  spinner: { width: sizes.icon, height: sizes.icon },
});
