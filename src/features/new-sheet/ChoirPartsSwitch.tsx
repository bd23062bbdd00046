import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../ui/SwitchRow';

interface ChoirPartsSwitchProps {
  value: boolean;
  onChange: (separateParts: boolean) => void;
}

export function ChoirPartsSwitch(props: ChoirPartsSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SwitchRow
      {...props}
      title={t('newSheet.preview.choirParts')}
      subtitle={t('newSheet.preview.choirPartsMessage')}
    />
  );
}
