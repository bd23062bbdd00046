import { useMemo, useRef, useState } from 'react';
import type { NotePosition } from '../../music/edits/position';
import { getVerseCount } from '../../music/lyrics/syllables';
import type { PartName } from '../../music/score';
import type { TitledScore } from '../../music/sheet';
import {
  getChosenPartNames,
  getPartGains,
  type PartChoice,
} from './partChoice';
import { usePlayback, type Playback } from './usePlayback';

/** An open score: which parts and verse are shown, and where the cursor is. */
export interface ScoreSession extends Playback {
  score: TitledScore;
  transposeSemitones: number;
  partChoice: PartChoice;
  partNames: PartName[];
  verseIndex: number;
  verseCount: number;
  choosePart(choice: PartChoice): void;
  chooseVerse(verseIndex: number): void;
  seek(position: NotePosition): void;
  /** Returns the note at the cursor, in the part that was pressed last. */
  getPosition(): NotePosition;
}

export function useScoreSession(
  score: TitledScore,
  transposeSemitones: number,
): ScoreSession {
  const [partChoice, choosePart] = useState<PartChoice>('all');
  const [chosenVerseIndex, chooseVerse] = useState(0);
  const pressedPartName = useRef<PartName>(null);
  const verseCount = useMemo(() => getVerseCount(score), [score]);
  const partNames = getChosenPartNames(score, partChoice);
  const playback = usePlayback({
    score,
    transposeSemitones,
    partGains: getPartGains(score, partNames),
  });
  return {
    ...playback,
    score,
    transposeSemitones,
    partChoice,
    partNames,
    verseIndex: chosenVerseIndex < verseCount ? chosenVerseIndex : 0,
    verseCount,
    choosePart,
    chooseVerse,
    seek({ partName, tick }) {
      pressedPartName.current = partName;
      playback.player.seek(tick);
    },
    getPosition: () => ({
      partName:
        partNames.find(name => name === pressedPartName.current) ??
        partNames[0],
      tick: playback.player.getState().tick ?? 0,
    }),
  };
}
