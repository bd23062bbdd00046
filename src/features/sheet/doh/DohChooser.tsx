import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewPlayer } from '../../../audio/usePreviewPlayer';
import { getOpeningKey, isSameKey } from '../../../music/key';
import type { Key } from '../../../music/score';
import type { Sheet } from '../../../music/sheet';
import { formatKeyHeading } from '../../../notation/labels';
import { useServices } from '../../../services/ServicesContext';
import { BottomSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import type { DialogProps } from '../../../ui/useDialogs';
import { DohOption } from './DohOption';
import {
  createKeyPreview,
  getDohCandidates,
  getPrintedKey,
} from './dohOptions';
import { KeyPicker } from './KeyPicker';

interface DohChooserProps extends DialogProps {
  sheet: Sheet;
  onChoose: (key: Key) => void;
}

/** Offers the likely keys of a transcription, or any key. */
export function DohChooser({
  sheet,
  isVisible,
  onChoose,
  onClose,
}: DohChooserProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const preview = usePreviewPlayer();
  const [pickedKey, setPickedKey] = useState<Key>();
  const [playingKey, setPlayingKey] = useState<Key>();
  const [hasAskedForAllKeys, setHasAskedForAllKeys] = useState(false);
  const selectedKey = pickedKey ?? getOpeningKey(sheet);
  const candidates = getDohCandidates(sheet);
  const showsAllKeys =
    hasAskedForAllKeys ||
    !candidates.some(candidate => isSameKey(candidate, getOpeningKey(sheet)));

  function togglePreview(key: Key, isPlaying: boolean): void {
    if (isPlaying) {
      preview.stop();
    } else {
      preview.playPhrase(createKeyPreview(sheet, key), () =>
        setPlayingKey(undefined),
      );
      setPlayingKey(key);
    }
  }

  function resetChoice(): void {
    preview.stop();
    setPickedKey(undefined);
    setHasAskedForAllKeys(false);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(showsAllKeys ? 'sheet.doh.change' : 'sheet.doh.title')}
      message={t(
        showsAllKeys ? 'sheet.doh.changeMessage' : 'sheet.doh.message',
      )}
      onClose={onClose}
      onHidden={resetChoice}
      footer={
        <Button
          label={formatKeyHeading(getPrintedKey(sheet, selectedKey), t)}
          onPress={() => {
            onChoose(selectedKey);
            onClose();
          }}
        />
      }
    >
      {(showsAllKeys ? [selectedKey] : candidates).map((option, index) => {
        const isPlaying =
          playingKey !== undefined && isSameKey(option, playingKey);
        return (
          <DohOption
            key={index}
            sheet={sheet}
            option={option}
            isSelected={isSameKey(option, selectedKey)}
            isPlaying={isPlaying}
            onSelect={() => {
              haptics.trigger('selection');
              setPickedKey({ tonic: option.tonic, mode: option.mode });
            }}
            onTogglePreview={() => togglePreview(option, isPlaying)}
          />
        );
      })}
      {showsAllKeys ? (
        <KeyPicker sheet={sheet} value={selectedKey} onChange={setPickedKey} />
      ) : (
        <Button
          isCompact
          variant="plain"
          label={t('sheet.doh.otherKey')}
          onPress={() => setHasAskedForAllKeys(true)}
        />
      )}
    </BottomSheet>
  );
}
