import { fillBars, type UnbarredNote } from '../../barring';
import { getKeyFifths } from '../../key';
import { FAH_FIFTHS, getPitchClass, spellFifths } from '../../pitch';
import type { Bar, Key, Note, PartName } from '../../score';
import { getUnmarkedDoh } from '../../solfa/naming';
import { convertBeatsToTicks, getPulseTicks } from '../../time';
import type { WrittenSound } from './slots';
import type { Sound } from './tokens';
import { getBarTicks, type WrittenBar } from './writtenBars';
import { positionSounds } from './writtenPulses';

const TE_FIFTHS = 5;

type TypedPitch = Pick<Note, 'midiPitch' | 'spelling'>;

/** Returns 1 for a part that is written an octave above its sound, else 0. */
export function getTypedOctaveShift(
  partName: PartName,
  isLowMelody = false,
): number {
  const isLow =
    partName === 'melody' ? isLowMelody : partName === 'T' || partName === 'B';
  return isLow ? 1 : 0;
}

export function getTypedPitch(
  sound: Sound,
  key: Key,
  octaveShift: number,
): TypedPitch {
  if (sound.kind !== 'note') {
    return { midiPitch: null };
  }
  const { fifthsAboveDoh, octave } = sound;
  const midiPitch =
    getUnmarkedDoh(key) +
    getPitchClass(fifthsAboveDoh * 7) +
    (octave - octaveShift) * 12;
  if (fifthsAboveDoh >= FAH_FIFTHS && fifthsAboveDoh <= TE_FIFTHS) {
    return { midiPitch };
  }
  const { letter } = spellFifths(getKeyFifths(key) + fifthsAboveDoh);
  return { midiPitch, spelling: letter };
}

interface TimedSound {
  sound: WrittenSound;
  durationTicks: number;
}

function measureSounds(bar: WrittenBar): TimedSound[] {
  const pulseTicks = getPulseTicks(bar.timeSig);
  const barTicks = getBarTicks(bar);
  const onsets = bar.pulses.flatMap((pulse, pulseIndex) =>
    positionSounds(pulse).map(({ sound, offset }) => ({
      sound,
      tick: Math.round((pulseIndex + offset) * pulseTicks),
    })),
  );
  const endTick = onsets[0].tick + barTicks;
  return onsets
    .map(({ sound, tick }, index) => ({
      sound,
      durationTicks:
        Math.min(onsets[index + 1]?.tick ?? endTick, endTick) - tick,
    }))
    .filter(({ durationTicks }) => durationTicks > 0);
}

/** A dash lengthens the note before it, and a rest lengthens a rest. */
function appendSound(
  notes: UnbarredNote[],
  { sound, durationTicks }: TimedSound,
  pitch: TypedPitch,
): void {
  const previous: UnbarredNote | undefined = notes[notes.length - 1];
  const followsRest = previous?.midiPitch === null;
  const isRest = pitch.midiPitch === null;
  if (previous && (sound.token.kind === 'hold' || (isRest && followsRest))) {
    previous.durationTicks += durationTicks;
  } else {
    if (previous && sound.continuesSlur && !isRest && !followsRest) {
      previous.slur = true;
    }
    notes.push({ ...pitch, durationTicks });
  }
  const last = notes[notes.length - 1];
  if (sound.fermata) {
    last.fermata = true;
  }
  const lastSung = last.midiPitch === null ? notes[notes.length - 2] : last;
  if (sound.lineEnd && lastSung) {
    lastSung.lineEnd = true;
  }
}

/** Returns a part's notes in the score's `bars`, with rests where it falls short. */
export function createPartNotes(
  writtenBars: WrittenBar[],
  bars: Bar[],
  octaveShift: number,
): Note[] {
  const notes: UnbarredNote[] = [];
  writtenBars.forEach((bar, index) => {
    for (const timed of measureSounds(bar)) {
      const pitch = getTypedPitch(timed.sound.token, bar.key, octaveShift);
      appendSound(notes, timed, pitch);
    }
    const missingTicks =
      convertBeatsToTicks(bars[index].durationBeats) - getBarTicks(bar);
    if (missingTicks > 0) {
      notes.push({ midiPitch: null, durationTicks: missingTicks });
    }
  });
  return fillBars(notes, bars);
}
