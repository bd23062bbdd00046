import MicOff from 'lucide-react-native/icons/mic-off';
import Repeat from 'lucide-react-native/icons/repeat';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FIXED_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { sizes } from '../../ui/tokens';
import { PitchMeter } from './PitchMeter';
import type { Practice } from './usePractice';
import { useSingAlong } from './useSingAlong';

interface SingAlongPanelProps {
  practice: Practice;
  missedBars: number[];
  onMissedBarsChange: (barNumbers: number[]) => void;
}

/** A separate component, so that the rest of the panel does not render for every frame. */
function LiveMeter({
  practice,
  onMissedBarsChange,
  children,
}: SingAlongPanelProps & { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { microphone } = useServices();
  const { reading, problem, retry } = useSingAlong(
    practice,
    onMissedBarsChange,
  );
  if (!problem) {
    return (
      <>
        <PitchMeter reading={reading} />
        {children}
      </>
    );
  }
  return (
    <Banner
      icon={MicOff}
      isError={problem === 'failed'}
      message={t(`practice.singAlong.${problem}`)}
    >
      {problem === 'denied' && (
        <Button
          isCompact
          variant="plain"
          label={t('record.permission.openSettings')}
          onPress={() => microphone.openSettings()}
        />
      )}
      <Button
        isCompact
        variant="plain"
        label={t('common.retry')}
        onPress={retry}
      />
    </Banner>
  );
}

/** Listens while it is mounted, and clears the missed bars when it unmounts. */
export function SingAlongPanel(props: SingAlongPanelProps): ReactElement {
  const { practice, missedBars, onMissedBarsChange } = props;
  const { t } = useTranslation();
  useEffect(() => () => onMissedBarsChange([]), [onMissedBarsChange]);
  return (
    <LiveMeter {...props}>
      {missedBars.length === 0 ? (
        <View style={styles.hint}>
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontScale={FIXED_BAR_FONT_SCALE}
          >
            {t('practice.singAlong.headphones')}
          </Text>
        </View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.bars}
        >
          {missedBars.map(bar => (
            <Button
              key={bar}
              isCompact
              variant="danger"
              icon={Repeat}
              label={
                bar === 0
                  ? t('practice.singAlong.repeatPickup')
                  : t('practice.singAlong.repeatBar', { bar })
              }
              onPress={() => practice.loopFrom(bar)}
            />
          ))}
        </ScrollView>
      )}
    </LiveMeter>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  bars: { flexGrow: 1, justifyContent: 'center', gap: 6 },
});
