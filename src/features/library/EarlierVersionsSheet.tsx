import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useListSheetVersionsQuery,
  type SheetVersion,
} from '../../api/endpoints.generated';
import { getErrorCode } from '../../api/errors';
import { useRequest } from '../../api/useRequest';
import { restoreVersion } from '../../sync/sheets/sheetVersions';
import { useAppDispatch } from '../../sync/storeHooks';
import { Banner } from '../../ui/Banner';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { ErrorState, LoadingState } from '../../ui/StateView';
import { useShowToast } from '../../ui/Toast';
import type { DialogProps } from '../../ui/useDialogs';

interface EarlierVersionsSheetProps extends DialogProps {
  sheetId: string;
}

/** Lists the versions of a sheet that lost a merge, and restores one after confirmation. */
export function EarlierVersionsSheet({
  sheetId,
  isVisible,
  onClose,
}: EarlierVersionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const restoration = useRequest();
  const { data, error, isFetching, refetch } = useListSheetVersionsQuery(
    sheetId,
    { skip: !isVisible },
  );
  const [chosenVersion, setChosenVersion] = useState<SheetVersion>();
  const [isConfirming, setIsConfirming] = useState(false);

  function formatFields(version: SheetVersion): string {
    return version.fields
      .map(field => t(`library.versions.fields.${field}`))
      .join(', ');
  }

  async function applyVersion(version: SheetVersion): Promise<void> {
    await dispatch(restoreVersion(sheetId, version));
    setIsConfirming(false);
    onClose();
    showToast({ message: t('library.versions.restored') });
  }

  function renderVersions(): ReactElement | ReactElement[] {
    if (error && !isFetching) {
      const message = t(`errors.${getErrorCode(error)}`);
      return (
        <ErrorState
          title={t('library.versions.loadFailed')}
          message={message}
          onRetry={refetch}
        />
      );
    }
    if (!data) {
      return <LoadingState message={t('library.versions.loading')} />;
    }
    if (data.versions.length === 0) {
      return <Banner message={t('library.versions.empty')} />;
    }
    return data.versions.map(version => (
      <Card key={version.id} isPadded={false}>
        <ListRow
          title={formatFields(version)}
          subtitle={t(
            version.isMine
              ? 'library.versions.byYou'
              : 'library.versions.byAnother',
            {
              time: format(version.editedAt, 'd MMM, HH:mm'),
            },
          )}
          trailing={
            <Button
              isCompact
              variant="secondary"
              label={t('library.versions.restore')}
              accessibilityHint={formatFields(version)}
              onPress={() => {
                setChosenVersion(version);
                setIsConfirming(true);
              }}
            />
          }
        />
      </Card>
    ));
  }

  return (
    <>
      <BottomSheet
        isVisible={isVisible && !isConfirming}
        title={t('library.versions.title')}
        message={t('library.versions.message')}
        onClose={onClose}
      >
        {renderVersions()}
      </BottomSheet>
      {chosenVersion && (
        <ConfirmSheet
          isVisible={isConfirming}
          title={t('library.versions.confirmTitle')}
          message={t('library.versions.confirmMessage', {
            fields: formatFields(chosenVersion),
          })}
          confirmLabel={t('library.versions.restore')}
          isBusy={restoration.isPending}
          error={restoration.errorMessage}
          onConfirm={() => restoration.run(() => applyVersion(chosenVersion))}
          onClose={() => setIsConfirming(false)}
          onHidden={restoration.clearError}
        />
      )}
    </>
  );
}
