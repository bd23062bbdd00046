import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../sync/session/useSession';
import { SwitchRow } from '../../ui/SwitchRow';

interface ForChoirSwitchProps {
  value: boolean;
  onChange: (forChoir: boolean) => void;
}

export function ForChoirSwitch(props: ForChoirSwitchProps): ReactElement {
  const { t } = useTranslation();
  const choir = useSession().account?.choir;
  return (
    <SwitchRow
      {...props}
      title={t('newSheet.preview.forChoir')}
      subtitle={
        choir && t('newSheet.preview.forChoirMessage', { choir: choir.name })
      }
    />
  );
}
