import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Score } from '../../music/score';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { FIXED_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { PART_COLORS, spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { usePreference } from '../preferences/usePreference';
import { NotationControl } from './NotationControl';
import { getPartChoices, type PartChoice } from './partChoice';
import { SlimChip } from './SlimChip';

interface PartChipsProps {
  score: Score;
  partChoice: PartChoice;
  onChoosePart: (choice: PartChoice) => void;
}

interface ViewControlsProps extends PartChipsProps {
  verseIndex: number;
  /** Absent when there is only one verse. */
  onOpenVerses?: () => void;
}

function PartChips({
  score,
  partChoice,
  onChoosePart,
}: PartChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow label={t('sheet.partsLabel')}>
      {getPartChoices(score).map(choice => {
        const name =
          choice === 'all'
            ? t('sheet.allParts')
            : t(`common.partName.${choice}`);
        const isVoice = choice !== 'all' && choice !== 'melody';
        return (
          <SlimChip
            key={choice}
            aria-label={name}
            label={isVoice ? choice : name}
            dotColor={isVoice ? PART_COLORS[choice] : undefined}
            isSelected={choice === partChoice}
            onPress={() => onChoosePart(choice)}
          />
        );
      })}
    </ChipRow>
  );
}

function GeneratedPartsCaption({
  score,
}: {
  score: Score;
}): ReactElement | null {
  const { t } = useTranslation();
  const names = score.parts
    .filter(part => part.generated)
    .map(part => t(`common.partName.${part.name}`));
  if (names.length === 0) {
    return null;
  }
  return (
    <View style={[styles.row, styles.caption]}>
      <Icon icon={Sparkles} color="primary" size={14} />
      <Text
        variant="caption"
        size={12}
        maxFontScale={FIXED_BAR_FONT_SCALE}
        style={styles.fill}
      >
        {t('sheet.generatedParts', { parts: names.join(', ') })}
      </Text>
    </View>
  );
}

export function ViewControls({
  verseIndex,
  onOpenVerses,
  ...partProps
}: ViewControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useBreakpoints();
  const [notation, setNotation] = usePreference('notation');
  return (
    <>
      <View style={isWide ? styles.row : styles.column}>
        <View style={[styles.row, isWide && styles.fill]}>
          <View style={styles.fill}>
            <NotationControl value={notation} onChange={setNotation} />
          </View>
          {onOpenVerses && (
            <Button
              isCompact
              variant="secondary"
              icon={ChevronDown}
              label={t('sheet.verse', { number: verseIndex + 1 })}
              onPress={onOpenVerses}
              style={styles.verse}
            />
          )}
        </View>
        {partProps.score.parts.length > 1 && (
          <View style={isWide && styles.fill}>
            <PartChips {...partProps} />
          </View>
        )}
      </View>
      <GeneratedPartsCaption score={partProps.score} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  column: { gap: spacing.sm },
  fill: { flex: 1 },
  verse: {
    flexDirection: 'row-reverse',
    gap: spacing.xs,
    paddingHorizontal: 10,
  },
  caption: { alignItems: 'center', marginHorizontal: spacing.sm },
});
