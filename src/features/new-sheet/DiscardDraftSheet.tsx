import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobSource } from '../../api/endpoints.generated';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import type { DialogProps } from '../../ui/useDialogs';

interface DiscardDraftSheetProps extends DialogProps {
  source: JobSource;
  onConfirm: () => void;
}

export function DiscardDraftSheet({
  source,
  ...sheetProps
}: DiscardDraftSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('newSheet.discard.title')}
      message={t(`newSheet.discard.messages.${source}`)}
      confirmLabel={t('newSheet.discard.action')}
      cancelLabel={t('newSheet.discard.keep')}
    />
  );
}
