import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import FileHeadphone from 'lucide-react-native/icons/file-headphone';
import Video from 'lucide-react-native/icons/video';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExternalFile, PickResult } from '../../services/pickers';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../sync/storeHooks';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { CardHeading } from '../../ui/CardHeading';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { LoadingState } from '../../ui/StateView';
import { IconTile } from '../../ui/Tile';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { getIllustrationHeights, Waveform } from '../../ui/Waveform';
import { ShareHint } from '../new-sheet/ShareHint';
import { createUploadDraft } from './createUploadDraft';

const MAX_MEGABYTES = 200;
const MAX_BYTE_COUNT = MAX_MEGABYTES * 1024 * 1024;

const SOURCES = [
  { name: 'document', icon: FileHeadphone },
  { name: 'video', icon: Video },
] as const;

export function UploadScreen({
  route,
}: StaticScreenProps<{ openedFile: ExternalFile } | undefined>): ReactElement {
  const openedFile = route.params?.openedFile;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { files, pickers } = useServices();
  const { isTall } = useBreakpoints();
  const [isReading, setIsReading] = useState(openedFile !== undefined);
  const [errorCode, setErrorCode] = useState<
    'tooLarge' | 'empty' | 'unreadable' | null
  >(null);

  async function openPreview(result: PickResult): Promise<void> {
    if (result.status !== 'picked') {
      setErrorCode(result.status === 'tooLarge' ? 'tooLarge' : null);
    } else if ((await files.getByteCount(result.file.path)) === 0) {
      setErrorCode('empty');
    } else {
      const draftId = await dispatch(
        createUploadDraft(result.file, t('upload.defaultTitle')),
      );
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.replace('Preview', { draftId }));
      }
    }
  }

  function readFile(pendingResult: Promise<PickResult>): void {
    setIsReading(true);
    pendingResult
      .then(openPreview)
      .catch(() => setErrorCode('unreadable'))
      .finally(() => setIsReading(false));
  }

  function pickFile(source: 'document' | 'video'): void {
    readFile(
      source === 'video'
        ? pickers.pickVideo(MAX_BYTE_COUNT)
        : pickers.pickDocument('media', MAX_BYTE_COUNT),
    );
  }

  const receiveFile = useEffectEvent((file: ExternalFile) =>
    readFile(pickers.receiveFile(file, MAX_BYTE_COUNT)),
  );
  useEffect(() => {
    if (openedFile) {
      receiveFile(openedFile);
    }
  }, [openedFile]);

  const header = (
    <Header
      title={t('upload.title')}
      subtitle={t('upload.subtitle', { megabytes: MAX_MEGABYTES })}
      onBack={navigation.goBack}
    />
  );
  if (isReading) {
    return (
      <Screen header={header}>
        <LoadingState message={t('upload.reading')} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {errorCode && (
        <Banner
          isError
          message={t(`upload.errors.${errorCode}`, {
            megabytes: MAX_MEGABYTES,
          })}
        />
      )}
      <Card>
        <CardHeading
          title={t('upload.heading')}
          message={t('upload.message')}
        />
        {isTall && (
          <Waveform
            height={66}
            highlightedFraction={0.6}
            getBarHeights={getIllustrationHeights}
          />
        )}
      </Card>
      {SOURCES.map(({ name, icon }) => (
        <Card key={name} isPadded={false}>
          <ListRow
            hasChevron
            leading={<IconTile icon={icon} />}
            title={t(`upload.${name}.title`)}
            subtitle={t(`upload.${name}.message`)}
            onPress={() => pickFile(name)}
          />
        </Card>
      ))}
      <ShareHint />
    </Screen>
  );
}
