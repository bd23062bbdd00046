import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScorePlayer } from '../../audio/scorePlayer';
import { getTonicName, transposeKey } from '../../music/key';
import type { Key } from '../../music/score';
import { MAX_TRANSPOSE_SEMITONES } from '../../music/sheet';
import { formatKeyHeading } from '../../notation/labels';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Dock, DockRow } from '../../ui/Dock';
import { IconButton } from '../../ui/IconButton';
import { FIXED_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { PlayButton } from './Transport';

const HIGHER_SEMITONES = Array.from(
  { length: MAX_TRANSPOSE_SEMITONES },
  (_, index) => index + 1,
);
const LOWER_SEMITONES = HIGHER_SEMITONES.map(semitones => -semitones).reverse();

interface TransposeDockProps {
  /** The opening key before transposition. */
  musicKey: Key;
  semitones: number;
  player: ScorePlayer;
  onTranspose: (semitones: number) => void;
  onClose: () => void;
}

interface KeyOptionProps {
  musicKey: Key;
  semitones: number;
  isSelected: boolean;
  onPress: () => void;
}

function formatInterval(semitones: number, t: TFunction): string {
  return semitones === 0
    ? t('sheet.transpose.original')
    : t(semitones > 0 ? 'sheet.transpose.higher' : 'sheet.transpose.lower', {
        count: Math.abs(semitones),
      });
}

function KeyOption({
  musicKey,
  semitones,
  isSelected,
  onPress,
}: KeyOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = getTonicName(transposeKey(musicKey, semitones));
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('sheet.transpose.option', {
        key: name,
        interval: formatInterval(semitones, t),
      })}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Text
        variant="label"
        size={15}
        maxFontScale={FIXED_BAR_FONT_SCALE}
        color={isSelected ? 'onPrimary' : 'textPrimary'}
      >
        {name}
      </Text>
      <Text
        variant="small"
        maxFontScale={FIXED_BAR_FONT_SCALE}
        color={isSelected ? 'onPrimary' : 'textSecondary'}
      >
        {`${semitones > 0 ? '+' : '−'}${Math.abs(semitones)}`}
      </Text>
    </Touchable>
  );
}

/** Replaces the player dock, so that the staff and the sound can be checked at each tap. */
export function TransposeDock({
  musicKey,
  semitones,
  player,
  onTranspose,
  onClose,
}: TransposeDockProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const { isWide } = useBreakpoints();
  const keyHeading = formatKeyHeading(transposeKey(musicKey, semitones), t);
  useAnnouncement(keyHeading);

  function transpose(nextSemitones: number): void {
    haptics.trigger('selection');
    onTranspose(nextSemitones);
  }

  return (
    <Dock>
      <DockRow style={styles.summary}>
        <PlayButton player={player} />
        <View style={styles.fill}>
          <Text variant="title" maxFontScale={FIXED_BAR_FONT_SCALE}>
            {keyHeading}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontScale={FIXED_BAR_FONT_SCALE}
          >
            {formatInterval(semitones, t)}
          </Text>
        </View>
        {semitones !== 0 && (
          <IconButton
            isOutlined
            icon={RotateCcw}
            label={t('sheet.transpose.reset')}
            onPress={() => transpose(0)}
          />
        )}
        <Button isCompact label={t('common.done')} onPress={onClose} />
      </DockRow>
      <View
        role="radiogroup"
        aria-label={t('sheet.transpose.label')}
        style={[styles.options, isWide && styles.row]}
      >
        {[LOWER_SEMITONES, HIGHER_SEMITONES].map(row => (
          <DockRow key={row[0]} style={[styles.options, isWide && styles.fill]}>
            {row.map(option => (
              <KeyOption
                key={option}
                musicKey={musicKey}
                semitones={option}
                isSelected={option === semitones}
                onPress={() => transpose(option)}
              />
            ))}
          </DockRow>
        ))}
      </View>
    </Dock>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: { gap: 10 },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  options: { gap: spacing.xs },
  option: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderHighlight,
  },
  selectedOption: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
}));
