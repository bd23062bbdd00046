import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../api/useRequest';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import type { DialogProps } from '../../ui/useDialogs';

interface ConfirmChangeProps extends DialogProps {
  change: 'replaceCode' | 'remove' | 'leave' | 'close';
  /** The name of the choir, or of the singer to remove. */
  name: string;
  onConfirm: () => Promise<void>;
}

/** Confirms a change to the choir, and stays open until the server has made it. */
export function ConfirmChange({
  change,
  name,
  isVisible,
  onConfirm,
  onClose,
}: ConfirmChangeProps): ReactElement {
  const { t } = useTranslation();
  const request = useRequest();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      isDestructive={change !== 'replaceCode'}
      title={t(`choir.changes.${change}.title`, { name })}
      message={t(`choir.changes.${change}.message`)}
      confirmLabel={t(`choir.changes.${change}.action`)}
      isBusy={request.isPending}
      error={request.errorMessage}
      onConfirm={() => request.run(() => onConfirm().then(onClose))}
      onClose={onClose}
      onHidden={request.clearError}
    />
  );
}
