import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BarRange } from '../../audio/schedule';
import type { Bar } from '../../music/score';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface LoopCardProps {
  loop: BarRange;
  bars: Bar[];
  onMove: (firstBar: number) => void;
}

/** Shows which bars loop, and moves the loop a bar at a time. */
export function LoopCard({
  loop: { firstBar, lastBar },
  bars,
  onMove,
}: LoopCardProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const rangeText = t('practice.loop.range', {
    first: firstBar === 0 ? t('practice.loop.pickup') : firstBar,
    last: lastBar,
  });
  useAnnouncement(rangeText);

  function moveLoop(barCount: number): void {
    haptics.trigger('selection');
    onMove(firstBar + barCount);
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <Icon icon={Repeat} color="primary" size={20} />
      <Text
        variant="bodyStrong"
        size={15}
        maxFontScale={1.4}
        style={styles.title}
      >
        {t('practice.loop.looping')}
      </Text>
      <IconButton
        icon={ChevronLeft}
        label={t('practice.loop.earlier')}
        disabled={firstBar === bars[0].number}
        onPress={() => moveLoop(-1)}
      />
      <Text
        variant="bodyStrong"
        size={15}
        maxFontScale={1.4}
        align="center"
        style={styles.range}
      >
        {rangeText}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('practice.loop.later')}
        disabled={firstBar > 0 && lastBar === bars[bars.length - 1].number}
        onPress={() => moveLoop(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    paddingLeft: 16,
  },
  title: { flex: 1, marginLeft: spacing.gap },
  range: { minWidth: 48 },
});
