import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dock } from '../../ui/Dock';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { useKeepAwake } from '../../ui/useKeepAwake';
import { PracticeButtons } from './PracticeButtons';
import { PracticeControls } from './PracticeControls';
import { PracticeScore } from './PracticeScore';
import { SingAlongPanel } from './SingAlongPanel';
import { usePractice, type PracticeSong } from './usePractice';

export function PracticeView(song: PracticeSong): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShort, isTall } = useBreakpoints();
  const practice = usePractice(song);
  const [isSingingAlong, setIsSingingAlong] = useState(false);
  const [missedBars, setMissedBars] = useState<number[]>([]);
  useKeepAwake(useIsFocused());

  return (
    <Screen
      isWide
      isScrollable={false}
      header={
        <Header
          title={t('practice.title')}
          subtitle={song.score.title}
          onBack={navigation.goBack}
        />
      }
    >
      <View style={[styles.content, isShort && styles.sideBySide]}>
        <PracticeScore practice={practice} missedBars={missedBars} />
        <View style={[styles.panel, isShort && styles.sidePanel]}>
          <ScrollView
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.controls}
          >
            <PracticeControls
              practice={practice}
              isCompact={!isTall || isSingingAlong}
            />
          </ScrollView>
          <Dock>
            {isSingingAlong && (
              <SingAlongPanel
                key={practice.partName}
                practice={practice}
                missedBars={missedBars}
                onMissedBarsChange={setMissedBars}
              />
            )}
            <PracticeButtons
              practice={practice}
              isSingingAlong={isSingingAlong}
              onToggleSingAlong={() => setIsSingingAlong(!isSingingAlong)}
            />
          </Dock>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm },
  sideBySide: { flexDirection: 'row', gap: spacing.margin },
  panel: { flexShrink: 1, gap: spacing.sm },
  sidePanel: { width: '44%' },
  controls: { gap: spacing.sm },
});
