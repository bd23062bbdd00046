import BellRing from 'lucide-react-native/icons/bell-ring';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlayerState } from '../../audio/useScorePlayer';
import { DockButton, DockRow } from '../../ui/Dock';
import { RoundButton } from '../../ui/RoundButton';
import { spacing } from '../../ui/tokens';
import { useFirstNote } from './useFirstNote';
import type { Practice } from './usePractice';

interface PracticeButtonsProps {
  practice: Practice;
  isSingingAlong: boolean;
  onToggleSingAlong: () => void;
}

export function PracticeButtons({
  practice,
  isSingingAlong,
  onToggleSingAlong,
}: PracticeButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { player, countIn } = practice;
  const isPlaying = usePlayerState(player, state => state.isPlaying);
  const playFirstNote = useFirstNote(practice);

  function playFromTop(): void {
    player.stop();
    player.play();
  }

  return (
    <DockRow style={styles.row}>
      <DockButton
        style={styles.button}
        icon={BellRing}
        label={t('practice.firstNote')}
        onPress={playFirstNote}
      />
      <DockButton
        style={styles.button}
        role="switch"
        aria-checked={countIn}
        icon={countIn ? Timer : TimerOff}
        label={t('practice.countIn')}
        isActive={countIn}
        onPress={() => practice.setCountIn(!countIn)}
      />
      <RoundButton
        size={64}
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'sheet.pause' : 'sheet.play')}
        onPress={() => (isPlaying ? player.pause() : player.play())}
      />
      <DockButton
        style={styles.button}
        role="switch"
        aria-checked={isSingingAlong}
        icon={Mic}
        label={t('practice.singAlong.title')}
        isActive={isSingingAlong}
        onPress={onToggleSingAlong}
      />
      <DockButton
        style={styles.button}
        icon={SkipBack}
        label={t('practice.fromTop')}
        onPress={playFromTop}
      />
    </DockRow>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xs, alignItems: 'stretch' },
  button: { paddingTop: spacing.gap },
});
