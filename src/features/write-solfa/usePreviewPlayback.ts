import { DEFAULT_TIME_SIG } from '../../music/importers/signatures';
import type { Score } from '../../music/score';
import { usePlayback, type Playback } from '../sheet/usePlayback';

const SILENT_SCORE: Score = {
  keyTonic: 0,
  mode: 'major',
  keyCandidates: [],
  timeSig: DEFAULT_TIME_SIG,
  tempoBpm: 100,
  bars: [{ number: 1, durationBeats: 4 }],
  parts: [],
  lyricsLang: 'en',
};

/** A player for text that may have no notes yet. */
export function usePreviewPlayback(score: Score = SILENT_SCORE): Playback {
  return usePlayback({ score, transposeSemitones: 0 });
}
