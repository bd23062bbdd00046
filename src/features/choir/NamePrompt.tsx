import UserPen from 'lucide-react-native/icons/user-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../sync/session/useSession';
import { selectIsConnected } from '../../sync/statusSlice';
import { useAppSelector } from '../../sync/storeHooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { hasDefaultName } from '../account/names';
import { RenameAccountSheet } from '../account/RenameAccountSheet';

/** Asks for a name that the choir will recognise, because signing in by email asks for none. */
export function NamePrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { account } = useSession();
  const isConnected = useAppSelector(selectIsConnected);
  const [isRenaming, setIsRenaming] = useState(false);
  if (!account) {
    return null;
  }
  return (
    <>
      {isConnected && hasDefaultName(account) && (
        <Banner
          icon={UserPen}
          message={t('choir.namePrompt.message', { name: account.displayName })}
        >
          <Button
            isCompact
            variant="plain"
            label={t('choir.namePrompt.action')}
            onPress={() => setIsRenaming(true)}
          />
        </Banner>
      )}
      <RenameAccountSheet
        isVisible={isRenaming}
        currentName={account.displayName}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
