import { format } from 'date-fns/format';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Choir, ChoirMember } from '../../api/endpoints.generated';
import { useSession } from '../../sync/session/useSession';
import { useAppDispatch } from '../../sync/storeHooks';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card, Divider } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { StateView } from '../../ui/StateView';
import { Text } from '../../ui/Text';
import { removeMember } from './choirActions';
import { ConfirmChange } from './ConfirmChange';
import type { Roster } from './useRoster';

interface SingerRowProps {
  userId?: string;
  name: string;
  subtitle: string;
  onRemove?: () => void;
}

function SingerRow({
  userId,
  name,
  subtitle,
  onRemove,
}: SingerRowProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  const removeButton = onRemove && (
    <IconButton
      icon={UserMinus}
      color="textSecondary"
      label={t('choir.singers.remove', { name })}
      onPress={onRemove}
    />
  );
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      trailing={
        userId === account?.id ? (
          <Badge label={t('choir.singers.you')} />
        ) : (
          removeButton
        )
      }
    />
  );
}

function Singers({ choir }: { choir: Choir }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  /** Kept after the dialog closes, for its exit animation. */
  const [memberToRemove, setMemberToRemove] = useState<ChoirMember>();
  const [isConfirming, setIsConfirming] = useState(false);
  const members = [...choir.members].sort((first, second) =>
    first.displayName.localeCompare(second.displayName),
  );

  function confirmRemoval(member: ChoirMember): void {
    setMemberToRemove(member);
    setIsConfirming(true);
  }

  return (
    <>
      <Card isPadded={false}>
        {choir.directorName !== undefined && (
          <SingerRow
            userId={choir.directorId}
            name={choir.directorName}
            subtitle={t('choir.singers.director')}
          />
        )}
        {members.map((member, index) => (
          <Fragment key={member.id}>
            {(index > 0 || choir.directorName !== undefined) && <Divider />}
            <SingerRow
              userId={member.id}
              name={member.displayName}
              subtitle={t('choir.singers.joined', {
                date: format(member.joinedAt, 'd MMM yyyy'),
              })}
              onRemove={
                choir.role === 'director'
                  ? () => confirmRemoval(member)
                  : undefined
              }
            />
          </Fragment>
        ))}
      </Card>
      {members.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('choir.singers.empty')}
        </Text>
      )}
      {memberToRemove && (
        <ConfirmChange
          key={memberToRemove.id}
          change="remove"
          name={memberToRemove.displayName}
          isVisible={isConfirming}
          onConfirm={() => dispatch(removeMember(choir, memberToRemove.id))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Renders nothing while loading, which `ChoirSummary` shows. */
export function SingerList({
  roster: { choir, errorCode, reload },
}: {
  roster: Roster;
}): ReactElement | null {
  const { t } = useTranslation();
  if (choir) {
    return <Singers choir={choir} />;
  }
  return errorCode ? (
    <StateView
      icon={CloudOff}
      title={t('choir.singers.failed')}
      message={t(`errors.${errorCode}`)}
    >
      {errorCode !== 'unauthenticated' && (
        <Button label={t('common.retry')} onPress={reload} />
      )}
    </StateView>
  ) : null;
}
