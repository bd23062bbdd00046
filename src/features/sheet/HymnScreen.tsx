import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hymn } from '../../music/sheet';
import { createSheet } from '../../sync/sheets/sheetActions';
import { useAppDispatch } from '../../sync/storeHooks';
import { DockButton } from '../../ui/Dock';
import { HymnLoader } from './HymnLoader';
import { ScoreScreen } from './ScoreScreen';
import { useOpenCopy } from './useOpenCopy';
import { useScoreSession } from './useScoreSession';

function HymnScore({ hymn }: { hymn: Hymn }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const openCopy = useOpenCopy();
  const [transposeSemitones, setTransposeSemitones] = useState(0);
  const session = useScoreSession(hymn, transposeSemitones);
  return (
    <ScoreScreen
      session={session}
      label={t('sheet.hymn.number', { number: hymn.number })}
      tools={
        <DockButton
          icon={Copy}
          label={t('sheet.copyToLibrary')}
          onPress={() =>
            openCopy(dispatch(createSheet(hymn, 'hymn', transposeSemitones)))
          }
        />
      }
      onTranspose={setTransposeSemitones}
      onPractice={() =>
        navigation.navigate('Practice', {
          hymnId: hymn.id,
          transposeSemitones,
          verseIndex: session.verseIndex,
        })
      }
    />
  );
}

export function HymnScreen({
  route,
}: StaticScreenProps<{ hymnId: string }>): ReactElement {
  return (
    <HymnLoader hymnId={route.params.hymnId}>
      {hymn => <HymnScore key={hymn.id} hymn={hymn} />}
    </HymnLoader>
  );
}
