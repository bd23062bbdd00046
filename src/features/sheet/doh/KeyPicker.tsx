import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getTonicName, MODES } from '../../../music/key';
import { getPitchClass } from '../../../music/pitch';
import type { Key } from '../../../music/score';
import type { Sheet } from '../../../music/sheet';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { getPrintedKey } from './dohOptions';
import { PitchClassGrid } from './PitchClassGrid';

interface KeyPickerProps {
  sheet: Sheet;
  value: Key;
  onChange: (key: Key) => void;
}

/** Offers all 24 keys, named as the transposed sheet would print them. */
export function KeyPicker({
  sheet,
  value,
  onChange,
}: KeyPickerProps): ReactElement {
  const { t } = useTranslation();

  function getStoredKey(printedTonic: number): Key {
    const tonic = getPitchClass(printedTonic - sheet.transposeSemitones);
    return { tonic, mode: value.mode };
  }

  return (
    <>
      <SegmentedControl
        label={t('sheet.doh.modeLabel')}
        options={MODES.map(mode => ({
          value: mode,
          label: t(`sheet.doh.mode.${mode}`),
        }))}
        value={value.mode}
        onChange={mode => onChange({ tonic: value.tonic, mode })}
      />
      <PitchClassGrid
        label={t('sheet.doh.tonicLabel')}
        value={getPrintedKey(sheet, value).tonic}
        getName={tonic =>
          getTonicName(getPrintedKey(sheet, getStoredKey(tonic)))
        }
        onChange={tonic => onChange(getStoredKey(tonic))}
      />
    </>
  );
}
