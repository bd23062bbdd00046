import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readVerses, formatPlainVerse } from '../../music/lyrics/verseText';
import type { Score } from '../../music/score';
import { BottomSheet } from '../../ui/BottomSheet';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import type { DialogProps } from '../../ui/useDialogs';

interface VerseListProps {
  score: Score;
  verseIndex: number;
  onChoose: (verseIndex: number) => void;
}

function VerseList({
  score,
  verseIndex,
  onChoose,
}: VerseListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      role="radiogroup"
      aria-label={t('sheet.versesTitle')}
      isPadded={false}
    >
      {readVerses(score).map((verse, index) => (
        <ListRow
          key={index}
          role="radio"
          aria-checked={index === verseIndex}
          title={t('sheet.verse', { number: index + 1 })}
          subtitle={formatPlainVerse(verse).split('\n')[0]}
          trailing={
            index === verseIndex && <Icon icon={Check} color="primary" />
          }
          onPress={() => onChoose(index)}
        />
      ))}
    </Card>
  );
}

export function VerseSheet({
  isVisible,
  onClose,
  onChoose,
  ...listProps
}: DialogProps & VerseListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('sheet.versesTitle')}
      onClose={onClose}
    >
      <VerseList
        {...listProps}
        onChoose={verseIndex => {
          onChoose(verseIndex);
          onClose();
        }}
      />
    </BottomSheet>
  );
}
