import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { StateView } from '../../ui/StateView';

interface NoHymnsFoundProps {
  title: string;
  /** The button for what to do next. */
  children: ReactNode;
}

export function NoHymnsFound({
  title,
  children,
}: NoHymnsFoundProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <StateView icon={SearchX} title={title} message={t('hymns.searchAdvice')}>
        {children}
      </StateView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
