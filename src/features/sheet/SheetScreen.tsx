import {
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeDoh } from '../../music/edits/sheetEdits';
import type { Sheet } from '../../music/sheet';
import { copySheet } from '../../sync/sheets/sheetActions';
import { useAppDispatch } from '../../sync/storeHooks';
import { DockButton } from '../../ui/Dock';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { useDialogs } from '../../ui/useDialogs';
import { DetailsSheet } from '../editor/DetailsSheet';
import { useSheetEditor } from '../editor/useSheetEditor';
import { SheetNotices } from '../library/SheetNotices';
import { DohChooser } from './doh/DohChooser';
import { needsDohChoice } from './doh/dohOptions';
import { HarmoniseSheet } from './HarmoniseSheet';
import { ScoreScreen } from './ScoreScreen';
import { SheetLoader } from './SheetLoader';
import { SheetMenu } from './SheetMenu';
import { SheetSuggestions } from './SheetSuggestions';
import { useChoirItem } from './useChoirItem';
import { useHarmonise } from './useHarmonise';
import { useOpenCopy } from './useOpenCopy';
import { useScoreSession } from './useScoreSession';

function LibrarySheet({ sheet }: { sheet: Sheet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isWide } = useBreakpoints();
  const openCopy = useOpenCopy();
  const session = useScoreSession(sheet, sheet.transposeSemitones);
  const { applyEdit } = useSheetEditor(sheet.id);
  const harmoniser = useHarmonise(sheet);
  const choirItem = useChoirItem(sheet);
  const dialogs = useDialogs<
    'menu' | 'doh' | 'details' | 'versions' | 'delete'
  >(needsDohChoice(sheet) ? 'doh' : undefined);

  // A wide header has room for them, which leaves the height to the music.
  const suggestions = (
    <SheetSuggestions
      sheet={sheet}
      session={session}
      variant={isWide ? 'plain' : 'secondary'}
    />
  );
  const editTool = sheet.readOnly ? (
    <DockButton
      icon={Copy}
      label={t('sheet.copyToLibrary')}
      onPress={() => openCopy(dispatch(copySheet(sheet)))}
    />
  ) : (
    <DockButton
      icon={Pencil}
      label={t('sheet.tools.edit')}
      onPress={() =>
        navigation.navigate('Edit', {
          sheetId: sheet.id,
          position: session.getPosition(),
          verseIndex: session.verseIndex,
        })
      }
    />
  );

  return (
    <>
      <ScoreScreen
        session={session}
        label={
          sheet.choirId &&
          t(sheet.readOnly ? 'sheet.fromChoir' : 'sheet.sharedWithChoir')
        }
        notices={
          <>
            <SheetNotices sheetId={sheet.id} />
            {!isWide && suggestions}
          </>
        }
        headerActions={isWide && suggestions}
        tools={
          <>
            {editTool}
            <DockButton
              icon={Layers}
              label={t('sheet.tools.harmonise')}
              onPress={harmoniser.open}
            />
          </>
        }
        choirItem={choirItem}
        marksUncertainNotes={!sheet.readOnly}
        onOpenMenu={() => dialogs.open('menu')}
        onTranspose={transposeSemitones =>
          applyEdit(current => ({ ...current, transposeSemitones }))
        }
        onPractice={() =>
          navigation.navigate('Practice', {
            sheetId: sheet.id,
            verseIndex: session.verseIndex,
          })
        }
      />
      <SheetMenu sheet={sheet} dialogs={dialogs} />
      <DohChooser
        {...dialogs.getProps('doh')}
        sheet={sheet}
        onChoose={key => applyEdit(current => changeDoh(current, key))}
      />
      <DetailsSheet {...dialogs.getProps('details')} sheet={sheet} />
      <HarmoniseSheet sheet={sheet} harmoniser={harmoniser} />
    </>
  );
}

const MemoisedLibrarySheet = memo(LibrarySheet);

/** While Edit covers this screen, its edits need no second layout and schedule here. */
function SheetWhileFocused({ sheet }: { sheet: Sheet }): ReactElement {
  const isFocused = useIsFocused();
  const [shownSheet, setShownSheet] = useState(sheet);
  if (isFocused && shownSheet !== sheet) {
    setShownSheet(sheet);
  }
  return <MemoisedLibrarySheet sheet={shownSheet} />;
}

export function SheetScreen({
  route,
}: StaticScreenProps<{ sheetId: string }>): ReactElement {
  return (
    <SheetLoader sheetId={route.params.sheetId}>
      {sheet => <SheetWhileFocused key={sheet.id} sheet={sheet} />}
    </SheetLoader>
  );
}
