import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';

interface ConfirmSheetProps
  extends Omit<BottomSheetProps, 'footer' | 'children'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The action has started, so it can no longer be cancelled. */
  isBusy?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  onConfirm: () => void;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  error,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            disabled={isBusy}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {error ? <Banner isError message={error} /> : null}
    </BottomSheet>
  );
}
