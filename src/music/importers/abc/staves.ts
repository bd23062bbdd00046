import type {
  BarStructure,
  Ending,
  ParsedTrack,
  ParsedVoice,
} from '../parsedScore';
import { getNamedVoices } from '../reduction/trackNames';
import type { AbcVoice } from './AbcVoice';

/** An id such as "Alto" or "T" names its voice; "1" and "S1V2" do not. */
function getVoiceName(id: string, voice: AbcVoice): string {
  const isDescriptiveId =
    !/\d/.test(id) && (id.length > 3 || getNamedVoices(id).length > 0);
  return voice.name || (isDescriptiveId ? id : '');
}

/** Written letters do not spell the pitches that a transposing voice sounds. */
function getSoundingLayers(voice: AbcVoice): ParsedVoice[] {
  if (voice.pitches.offsetSemitones % 12 === 0) {
    return voice.layers;
  }
  return voice.layers.map(({ notes, rests }) => ({
    notes: notes.map(({ spelling, ...note }) => note),
    rests,
  }));
}

/** Groups voices as `staffLayout` says. Any other voice gets a staff of its own. */
export function createTracks(
  voices: Map<string, AbcVoice>,
  staffLayout: string[][],
): ParsedTrack[] {
  const staves = new Map<number, [string, AbcVoice][]>();
  [...voices].forEach(([id, voice], voiceIndex) => {
    const layoutIndex = staffLayout.findIndex(ids => ids.includes(id));
    const staffIndex =
      layoutIndex >= 0 ? layoutIndex : staffLayout.length + voiceIndex;
    staves.set(staffIndex, [...(staves.get(staffIndex) ?? []), [id, voice]]);
  });
  return [...staves]
    .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
    .map(([, staff]) => ({
      name: staff
        .map(([id, voice]) => getVoiceName(id, voice))
        .filter(Boolean)
        .join(', '),
      voices: staff
        .flatMap(([, voice]) => getSoundingLayers(voice))
        .filter(layer => layer.notes.length > 0),
      hasBassClef: staff.every(([, voice]) => voice.hasBassClef),
    }))
    .filter(track => track.voices.length > 0);
}

/** A last ending often has no double bar, so it lasts no longer than the ending before it. */
function limitLastEndings({ endings, marks }: BarStructure): Ending[] {
  const repeatEndTicks = new Set(
    marks.filter(mark => mark.repeatEnd).map(mark => mark.tick),
  );
  return endings.map((ending, index) => {
    const previous: Ending | undefined = endings[index - 1];
    if (
      previous?.endTick !== ending.startTick ||
      repeatEndTicks.has(ending.endTick)
    ) {
      return ending;
    }
    return {
      ...ending,
      endTick: Math.min(
        ending.endTick,
        ending.startTick + previous.endTick - previous.startTick,
      ),
    };
  });
}

/** The first voice defines the bars, and a longer voice continues them. */
export function mergeStructures([first, ...others]: AbcVoice[]): BarStructure {
  let { barlineTicks, marks } = first.structure;
  let coveredTick = first.tick;
  for (const { structure, tick } of others) {
    const fromTick = coveredTick;
    barlineTicks = barlineTicks.concat(
      structure.barlineTicks.filter(barlineTick => barlineTick >= fromTick),
    );
    // Jumps are often printed under the lowest staff only.
    marks = marks.concat(
      structure.marks.filter(
        mark => mark.tick > fromTick || mark.jump || mark.fine,
      ),
    );
    coveredTick = Math.max(coveredTick, tick);
  }
  return {
    barlineTicks: [...barlineTicks, coveredTick],
    marks,
    endings: limitLastEndings(first.structure),
  };
}

/**
 * One stray bar line is harmless. Two in a row that the first voice lacks mean
 * that a wrong note length has shifted one voice against the other.
 */
export function hasUnevenVoices([first, ...others]: AbcVoice[]): boolean {
  const sharedTicks = new Set(first.structure.barlineTicks);
  const isStray = (tick: number): boolean =>
    tick < first.tick && !sharedTicks.has(tick);
  return others.some(({ structure: { barlineTicks } }) =>
    barlineTicks.some(
      (tick, index) =>
        index > 0 && isStray(tick) && isStray(barlineTicks[index - 1]),
    ),
  );
}
