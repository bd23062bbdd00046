import FileMusic from 'lucide-react-native/icons/file-music';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import type { Dialogs } from '../../ui/useDialogs';
import { ExportSheet } from '../export/ExportSheet';
import { PdfExportSheet } from '../pdf/PdfExportSheet';
import { usePreference } from '../preferences/usePreference';
import type { ScoreSession } from './useScoreSession';

interface ShareDialogsProps {
  session: ScoreSession;
  dialogs: Dialogs<'share' | 'pdf' | 'export'>;
  choirItem?: MenuItem;
}

export function ShareDialogs({
  session,
  dialogs,
  choirItem,
}: ShareDialogsProps): ReactElement {
  const { t } = useTranslation();
  const [notation] = usePreference('notation');
  const { score, transposeSemitones, partNames } = session;
  const fileItems: MenuItem[] = [
    {
      icon: FileText,
      label: t('sheet.share.pdf'),
      description: t('sheet.share.pdfDescription'),
      onPress: () => dialogs.open('pdf'),
    },
    {
      icon: FileMusic,
      label: t('sheet.share.file'),
      description: t('sheet.share.fileDescription'),
      onPress: () => dialogs.open('export'),
    },
  ];
  return (
    <>
      <MenuSheet
        {...dialogs.getProps('share')}
        title={t('sheet.share.title')}
        items={choirItem ? [choirItem, ...fileItems] : fileItems}
      />
      <PdfExportSheet
        {...dialogs.getProps('pdf')}
        score={score}
        transposeSemitones={transposeSemitones}
        notation={notation}
        partNames={partNames}
      />
      <ExportSheet
        {...dialogs.getProps('export')}
        score={score}
        transposeSemitones={transposeSemitones}
      />
    </>
  );
}
