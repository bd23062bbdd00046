import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Score } from '../../music/score';
import { Icon } from '../../ui/Icon';
import { FIXED_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { getSyllableSurpluses } from './wordsDraft';

/** Names the first verse that does not fit the tune. */
export function VerseFit({ score }: { score: Score }): ReactElement | null {
  const { t } = useTranslation();
  const surpluses = getSyllableSurpluses(score);
  if (surpluses.length === 0) {
    return null;
  }
  const verseIndex = surpluses.findIndex(surplus => surplus !== 0);
  const fits = verseIndex < 0;
  return (
    <View style={styles.row}>
      <Icon
        icon={fits ? CircleCheck : CircleAlert}
        color={fits ? 'success' : 'primary'}
        size={17}
      />
      <Text
        variant="label"
        maxFontScale={FIXED_BAR_FONT_SCALE}
        style={styles.text}
      >
        {fits
          ? t('editor.words.fits', { count: surpluses.length })
          : t(
              surpluses[verseIndex] > 0
                ? 'editor.words.tooMany'
                : 'editor.words.tooFew',
              {
                number: verseIndex + 1,
                count: Math.abs(surpluses[verseIndex]),
              },
            )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
