import type { Key } from '../../music/score';
import { getSyllable, type SolfaNaming } from '../../music/solfa/naming';

const C_MAJOR: Key = { tonic: 0, mode: 'major' };
const MIDI_C4 = 60;

/** Names a rising chromatic scale with the rules that name a sheet's notes. */
export function formatNamingExample(naming: SolfaNaming): string {
  return Array.from({ length: 12 }, (_, semitones) =>
    getSyllable(
      { midiPitch: MIDI_C4 + semitones, resolution: 1 },
      C_MAJOR,
      naming,
    ),
  ).join(' ');
}
