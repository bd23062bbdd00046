import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlayerState } from '../../audio/useScorePlayer';
import { getOpeningKey } from '../../music/key';
import { useServices } from '../../services/ServicesContext';
import { DockButton } from '../../ui/Dock';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import type { MenuItem } from '../../ui/MenuSheet';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useDialogs } from '../../ui/useDialogs';
import { useKeepAwake } from '../../ui/useKeepAwake';
import { usePreference } from '../preferences/usePreference';
import { Collapsible } from './Collapsible';
import { PlayerDock } from './PlayerDock';
import { ScoreCard } from './ScoreCard';
import { ShareDialogs } from './ShareDialogs';
import { TransposeDock } from './TransposeDock';
import type { ScoreSession } from './useScoreSession';
import { VerseSheet } from './VerseSheet';
import { ViewControls } from './ViewControls';

interface ScoreScreenProps {
  session: ScoreSession;
  /** Leads the subtitle, before the tune and metre. */
  label?: string;
  /** Banners and buttons above the music, which collapse with the controls. */
  notices?: ReactNode;
  /** Buttons in the header, before its icons. */
  headerActions?: ReactNode;
  /** `DockButton`s that follow Transpose. */
  tools: ReactNode;
  choirItem?: MenuItem;
  marksUncertainNotes?: boolean;
  onOpenMenu?: () => void;
  onTranspose: (semitones: number) => void;
  onPractice: () => void;
}

/** What a library sheet and a hymn have in common: reading, playing, transposing and sending. */
export function ScoreScreen({
  session,
  label,
  notices,
  headerActions,
  tools,
  choirItem,
  marksUncertainNotes,
  onOpenMenu,
  onTranspose,
  onPractice,
}: ScoreScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { score, transposeSemitones, player, partNames, verseIndex } = session;
  const dialogs = useDialogs<
    'transpose' | 'verses' | 'share' | 'pdf' | 'export'
  >();
  const isPlaying = usePlayerState(player, state => state.isPlaying);
  const [, setPracticePart] = usePreference('practicePart');
  const [isCollapsed, setIsCollapsed] = useState(false);
  useEffect(() => setIsCollapsed(isPlaying), [isPlaying]);
  useKeepAwake(isPlaying);

  function openPractice(): void {
    if (session.partChoice !== 'all') {
      setPracticePart(partNames[0]);
    }
    onPractice();
  }

  const header = (
    <Header
      title={score.title || t('library.row.untitled')}
      subtitle={[label, score.tune, score.metre]
        .filter(text => text && text !== score.title)
        .join(' · ')}
      onBack={navigation.goBack}
      actions={
        <>
          {headerActions}
          {isCollapsed && (
            <IconButton
              icon={SlidersHorizontal}
              label={t('sheet.showControls')}
              onPress={() => setIsCollapsed(false)}
            />
          )}
          {onOpenMenu && (
            <IconButton
              icon={Ellipsis}
              label={t('sheet.menu')}
              onPress={onOpenMenu}
            />
          )}
        </>
      }
    />
  );

  const transposeDialog = dialogs.getProps('transpose');
  const dock = transposeDialog.isVisible ? (
    <TransposeDock
      musicKey={getOpeningKey(score)}
      semitones={transposeSemitones}
      player={player}
      onTranspose={onTranspose}
      onClose={transposeDialog.onClose}
    />
  ) : (
    <PlayerDock score={score} player={player} onPractice={openPractice}>
      <DockButton
        icon={ArrowUpDown}
        label={t('sheet.tools.transpose')}
        onPress={() => dialogs.open('transpose')}
      />
      {tools}
      <DockButton
        icon={FileText}
        label={t('sheet.tools.pdf')}
        onPress={() => dialogs.open('pdf')}
      />
      <DockButton
        icon={Send}
        label={t('sheet.tools.share')}
        onPress={() => dialogs.open('share')}
      />
    </PlayerDock>
  );

  return (
    <>
      <Screen isWide isScrollable={false} header={header} footer={dock}>
        <View style={styles.fill}>
          <Collapsible isCollapsed={isCollapsed || transposeDialog.isVisible}>
            <View style={styles.controls}>
              <ViewControls
                score={score}
                partChoice={session.partChoice}
                verseIndex={verseIndex}
                onChoosePart={session.choosePart}
                onOpenVerses={
                  session.verseCount > 1
                    ? () => dialogs.open('verses')
                    : undefined
                }
              />
              {notices}
            </View>
          </Collapsible>
          <ScoreCard
            score={score}
            partNames={partNames}
            verseIndex={verseIndex}
            transposeSemitones={transposeSemitones}
            cursorTick={session.cursorTick}
            marksUncertainNotes={marksUncertainNotes}
            onNotePress={({ partName, tick }) => {
              haptics.trigger('selection');
              session.seek({ partName, tick });
            }}
            onScrollDirectionChange={direction =>
              setIsCollapsed(direction === 'down')
            }
          />
        </View>
      </Screen>
      <VerseSheet
        {...dialogs.getProps('verses')}
        score={score}
        verseIndex={verseIndex}
        onChoose={session.chooseVerse}
      />
      <ShareDialogs session={session} dialogs={dialogs} choirItem={choirItem} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { gap: spacing.sm, paddingBottom: spacing.gap },
});
