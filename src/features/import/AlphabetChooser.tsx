import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getVerseTexts } from '../../music/lyrics/verseText';
import type { TitledScore } from '../../music/sheet';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

const ENCODINGS = [
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
] as const;
const SAMPLE_WORD_COUNT = 5;

interface AlphabetChooserProps {
  score: TitledScore;
  encoding: string | undefined;
  onChoose: (encoding: string) => void;
}

/** Returns the first few words that depend on the encoding. */
function listNonAsciiWords(score: TitledScore): string[] {
  const words = [score.title, ...getVerseTexts(score), ...(score.credits ?? [])]
    .flatMap(text => text.split(/[\s,.;:!?"]+/))
    .filter(word => /[^ -~]/.test(word));
  return [...new Set(words)].slice(0, SAMPLE_WORD_COUNT);
}

/** Lets the user name the encoding of a file that is not Unicode and does not declare one. */
export function AlphabetChooser({
  score,
  encoding,
  onChoose,
}: AlphabetChooserProps): ReactElement {
  const { t } = useTranslation();
  const sample = listNonAsciiWords(score).join(' · ');
  useAnnouncement(encoding && sample);
  return (
    <>
      <SectionLabel label={t('importing.review.alphabetLabel')} />
      <Card>
        <Text variant="caption" color="textSecondary">
          {t('importing.review.alphabetMessage')}
        </Text>
        <Text variant="title" numberOfLines={3}>
          {sample}
        </Text>
        <View
          role="radiogroup"
          aria-label={t('importing.review.alphabetLabel')}
          style={styles.chips}
        >
          {ENCODINGS.map(option => (
            <Chip
              key={option}
              label={t(`importing.review.alphabets.${option}`)}
              isSelected={option === encoding}
              onPress={() => onChoose(option)}
              style={styles.chip}
            />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { minWidth: '40%' },
});
