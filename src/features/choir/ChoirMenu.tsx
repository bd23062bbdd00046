import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountChoir } from '../../api/endpoints.generated';
import { useAppDispatch } from '../../sync/storeHooks';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import { useDialogs } from '../../ui/useDialogs';
import { RenameSheet } from '../account/RenameSheet';
import {
  closeChoir,
  leaveChoir,
  renameChoir,
  replaceInviteCode,
} from './choirActions';
import { ConfirmChange } from './ConfirmChange';

interface ChoirMenuProps {
  membership: AccountChoir;
  accountId: string;
}

/** The header's button, with its menu and the menu's dialogs. */
export function ChoirMenu({
  membership: { id, name, role },
  accountId,
}: ChoirMenuProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs<
    'menu' | 'rename' | 'replaceCode' | 'close' | 'leave'
  >();
  const directorItems: MenuItem[] = [
    {
      icon: Pencil,
      label: t('choir.rename'),
      onPress: () => dialogs.open('rename'),
    },
    {
      icon: RefreshCw,
      label: t('choir.changes.replaceCode.action'),
      description: t('choir.changes.replaceCode.description'),
      onPress: () => dialogs.open('replaceCode'),
    },
    {
      icon: Trash2,
      label: t('choir.changes.close.action'),
      isDestructive: true,
      onPress: () => dialogs.open('close'),
    },
  ];
  const leaveItem: MenuItem = {
    icon: DoorOpen,
    label: t('choir.changes.leave.action'),
    isDestructive: true,
    onPress: () => dialogs.open('leave'),
  };
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('choir.menu')}
        onPress={() => dialogs.open('menu')}
      />
      <MenuSheet
        {...dialogs.getProps('menu')}
        title={name}
        items={role === 'director' ? directorItems : [leaveItem]}
      />
      <RenameSheet
        {...dialogs.getProps('rename')}
        title={t('choir.rename')}
        label={t('choir.nameLabel')}
        currentName={name}
        onSave={newName => dispatch(renameChoir(id, newName))}
      />
      <ConfirmChange
        {...dialogs.getProps('replaceCode')}
        change="replaceCode"
        name={name}
        onConfirm={() => dispatch(replaceInviteCode(id))}
      />
      <ConfirmChange
        {...dialogs.getProps('close')}
        change="close"
        name={name}
        onConfirm={() => dispatch(closeChoir(id))}
      />
      <ConfirmChange
        {...dialogs.getProps('leave')}
        change="leave"
        name={name}
        onConfirm={() => dispatch(leaveChoir(id, accountId))}
      />
    </>
  );
}
