import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { changeDoh } from '../../../music/edits/sheetEdits';
import type { Key } from '../../../music/score';
import type { Sheet } from '../../../music/sheet';
import { formatOpeningSyllables } from '../../../music/solfa/openingSolfa';
import { formatKeyHeading } from '../../../notation/labels';
import { SolfaLine } from '../../../notation/SolfaLine';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { ProgressBar } from '../../../ui/ProgressBar';
import { FIXED_BAR_FONT_SCALE, Text } from '../../../ui/Text';
import { KeyTile } from '../../../ui/Tile';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { usePreference } from '../../preferences/usePreference';
import { getPrintedKey } from './dohOptions';

const EN_SPACE = '\u2002';

interface DohOptionProps {
  sheet: Sheet;
  /** A key that the user picked has no confidence. */
  option: Key & { confidence?: number };
  isSelected: boolean;
  isPlaying: boolean;
  onSelect: () => void;
  onTogglePreview: () => void;
}

export function DohOption({
  sheet,
  option,
  isSelected,
  isPlaying,
  onSelect,
  onTogglePreview,
}: DohOptionProps): ReactElement {
  const { t } = useTranslation();
  const [naming] = usePreference('solfaNaming');
  const printedKey = getPrintedKey(sheet, option);
  const syllables = formatOpeningSyllables(changeDoh(sheet, option), naming);
  return (
    <Card
      isPadded={false}
      isSelected={isSelected}
      style={[styles.row, styles.card]}
    >
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onSelect}
        style={[styles.row, styles.choice]}
      >
        <KeyTile musicKey={printedKey} />
        <View style={styles.details}>
          <SolfaLine
            solfa={syllables.replaceAll(' ', EN_SPACE)}
            size={17}
            maxFontScale={FIXED_BAR_FONT_SCALE}
          />
          {option.confidence !== undefined && (
            <View style={[styles.row, styles.confidence]}>
              <View style={styles.details}>
                <ProgressBar
                  fraction={option.confidence}
                  label={t('sheet.doh.confidence')}
                />
              </View>
              <Text
                variant="caption"
                color="textSecondary"
                maxFontScale={FIXED_BAR_FONT_SCALE}
              >
                {t('sheet.doh.percent', {
                  percent: Math.round(option.confidence * 100),
                })}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        isOutlined
        isFilled
        icon={isPlaying ? Square : Play}
        label={
          isPlaying
            ? t('sheet.stop')
            : t('sheet.doh.listen', { key: formatKeyHeading(printedKey, t) })
        }
        onPress={onTogglePreview}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { paddingRight: spacing.gap },
  choice: { flex: 1, gap: spacing.gap, padding: spacing.gap },
  details: { flex: 1, gap: 2 },
  confidence: { gap: spacing.sm },
});
