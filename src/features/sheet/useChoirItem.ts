import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import type { Sheet } from '../../music/sheet';
import { useSession } from '../../sync/session/useSession';
import { setSheetShared } from '../../sync/sheets/shareSheet';
import { useAppDispatch } from '../../sync/storeHooks';
import type { MenuItem } from '../../ui/MenuSheet';
import { useShowToast } from '../../ui/Toast';

/** Returns the Share menu's item that shares or unshares the sheet, when the user may do either. */
export function useChoirItem(sheet: Sheet): MenuItem | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { account } = useSession();

  async function changeSharing(isShared: boolean): Promise<void> {
    showToast({ message: t('sheet.share.sending') });
    try {
      await dispatch(setSheetShared(sheet.id, isShared));
      showToast({
        message: t(isShared ? 'sheet.share.shared' : 'sheet.share.unshared'),
      });
    } catch (error) {
      showToast({
        message: t(`errors.${getErrorCode(error)}`),
        action: {
          label: t('common.retry'),
          onPress: () => changeSharing(isShared),
        },
      });
    }
  }

  // Unsharing a sheet that only the choir owns would delete it, which the main menu confirms.
  if (sheet.readOnly || (sheet.choirId && sheet.choirId === sheet.ownerId)) {
    return undefined;
  }
  if (sheet.choirId) {
    return {
      icon: UserMinus,
      label: t('sheet.share.unshare'),
      description: t('sheet.share.unshareDescription'),
      onPress: () => changeSharing(false),
    };
  }
  const choir = account?.choir;
  return {
    icon: Users,
    label: t('sheet.share.choir'),
    description: choir
      ? t('sheet.share.choirDescription', { choir: choir.name })
      : t('sheet.share.noChoirDescription'),
    onPress: () =>
      choir
        ? changeSharing(true)
        : navigation.navigate('Tabs', { screen: 'Choir' }, { pop: true }),
  };
}
