import { useTranslation } from 'react-i18next';
import { usePreviewPlayer } from '../../audio/usePreviewPlayer';
import { useShowToast } from '../../ui/Toast';
import { findFirstPitch } from './practiceRules';
import type { Practice } from './usePractice';

/** Returns a function that sounds the note on which the singer comes in next. */
export function useFirstNote({
  score,
  partName,
  player,
  loop,
  transposeSemitones,
}: Practice): () => void {
  const { t } = useTranslation();
  const preview = usePreviewPlayer();
  const showToast = useShowToast();
  return () => {
    const midiPitch = findFirstPitch(
      score,
      { partName, tick: player.getState().tick ?? 0 },
      loop,
    );
    if (midiPitch === null) {
      showToast({ message: t('practice.noFirstNote') });
    } else {
      preview.playPitch(midiPitch + transposeSemitones);
    }
  };
}
