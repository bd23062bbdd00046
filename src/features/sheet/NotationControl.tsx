import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTATIONS, type Notation } from '../../notation/layout/options';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface NotationControlProps {
  value: Notation;
  onChange: (notation: Notation) => void;
}

export function NotationControl(props: NotationControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('sheet.notationLabel')}
      options={NOTATIONS.map(value => ({
        value,
        label: t(`sheet.notation.${value}`),
      }))}
    />
  );
}
