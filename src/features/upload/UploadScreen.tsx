import { StackActions, useNavigation } from '@react-navigation/native';
import FileHeadphone from 'lucide-react-native/icons/file-headphone';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickResult } from '../../services/pickers';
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
import { createUploadDraft } from './createUploadDraft';

const MAX_MEGABYTES = 200;
const MAX_BYTE_COUNT = MAX_MEGABYTES * 1024 * 1024;

const SOURCES = [
  { name: 'document', icon: FileHeadphone },
  { name: 'video', icon: Video },
] as const;

export function UploadScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { files, pickers } = useServices();
  const { isShort } = useBreakpoints();
  const [isReading, setIsReading] = useState(false);
  const [problem, setProblem] = useState<
    'tooLarge' | 'empty' | 'unreadable' | null
  >(null);

  async function openPreview(result: PickResult): Promise<void> {
    if (result.status !== 'picked') {
      setProblem(result.status === 'tooLarge' ? 'tooLarge' : null);
    } else if ((await files.getByteCount(result.file.path)) === 0) {
      setProblem('empty');
    } else {
      const draftId = await dispatch(
        createUploadDraft(result.file, t('upload.defaultTitle')),
      );
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.replace('Preview', { draftId }));
      }
    }
  }

  function pickFile(source: 'document' | 'video'): void {
    setIsReading(true);
    (source === 'video'
      ? pickers.pickVideo(MAX_BYTE_COUNT)
      : pickers.pickDocument('media', MAX_BYTE_COUNT)
    )
      .then(openPreview)
      .catch(() => setProblem('unreadable'))
      .finally(() => setIsReading(false));
  }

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
      {problem && (
        <Banner
          isError
          message={t(`upload.problems.${problem}`, {
            megabytes: MAX_MEGABYTES,
          })}
        />
      )}
      <Card>
        <CardHeading
          title={t('upload.heading')}
          message={t('upload.message')}
        />
        {!isShort && (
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
    </Screen>
  );
}
