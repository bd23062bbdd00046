import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScorePlayer } from '../../audio/scorePlayer';
import type { Score } from '../../music/score';
import { Button } from '../../ui/Button';
import { Dock, DockRow } from '../../ui/Dock';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { PlaybackProgress, PlayButton } from './Transport';

interface PlayerDockProps {
  score: Score;
  player: ScorePlayer;
  onPractice: () => void;
  /** `DockButton`s. */
  children: ReactNode;
}

export function PlayerDock({
  score,
  player,
  onPractice,
  children,
}: PlayerDockProps): ReactElement {
  const { t } = useTranslation();
  const { isWide, isShort } = useBreakpoints();
  const barCount = Math.max(score.bars[score.bars.length - 1].number, 1);
  return (
    <Dock style={[isWide && styles.oneRow, isShort && styles.short]}>
      <DockRow style={[styles.transport, isWide && styles.fill]}>
        <PlayButton player={player} />
        <PlaybackProgress player={player} barCount={barCount} />
        <Button
          isCompact
          icon={Headphones}
          label={t('sheet.practice')}
          onPress={onPractice}
        />
      </DockRow>
      <DockRow style={[styles.tools, isWide && styles.fill]}>
        {children}
      </DockRow>
    </Dock>
  );
}

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  short: { paddingVertical: spacing.xs },
  transport: { gap: spacing.gap },
  tools: { alignItems: 'flex-start', marginHorizontal: -spacing.sm },
  fill: { flex: 1 },
});
