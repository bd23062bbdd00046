import { sumBy } from '../../music/arithmetic';
import { locateNote, type NotePosition } from '../../music/edits/position';
import { getMetricOffsetTicks } from '../../music/metre';
import { formatPitchName } from '../../music/pitch';
import type { Note, PartName } from '../../music/score';
import type { Sheet } from '../../music/sheet';
import {
  getSpokenSyllable,
  getSyllable,
  type SolfaNaming,
} from '../../music/solfa/naming';
import { getMelodicPitch, spellNote } from '../../music/spelling';
import {
  convertBeatsToTicks,
  getNoteBarSpan,
  getNoteStartTick,
  getPulseTicks,
} from '../../music/time';

/** The selected note as the editor shows it. Beats are solfa pulses. */
export interface NoteDescription {
  note: Note;
  partName: PartName;
  noteIndex: number;
  startTick: number;
  /** The start of the first of the notes tied together. */
  onsetTick: number;
  /** Counted from 1. */
  beat: number;
  pulseTicks: number;
  /** The length together with any tied notes. */
  durationTicks: number;
  isSlurred: boolean;
  hasFermata: boolean;
  /** Such as "doh" and "G4"; null for a rest. */
  pitch: { syllable: string; name: string } | null;
}

export function describeNote(
  sheet: Sheet,
  position: NotePosition,
  naming: SolfaNaming,
): NoteDescription {
  const { part, noteIndex, firstIndex, lastIndex, barSpans } = locateNote(
    sheet,
    position,
  );
  const note = part.notes[noteIndex];
  const span = getNoteBarSpan(barSpans, note);
  const pulseTicks = getPulseTicks(span.timeSig);
  const offsetTicks =
    getMetricOffsetTicks(barSpans, barSpans.indexOf(span)) +
    convertBeatsToTicks(note.beat);
  const melodicPitch = getMelodicPitch(part.notes, noteIndex);
  const spelled = spellNote(
    part.notes,
    noteIndex,
    span.key,
    sheet.transposeSemitones,
  );
  return {
    note,
    partName: part.name,
    noteIndex,
    startTick: getNoteStartTick(barSpans, note),
    onsetTick: getNoteStartTick(barSpans, part.notes[firstIndex]),
    beat: Math.floor(offsetTicks / pulseTicks) + 1,
    pulseTicks,
    durationTicks: sumBy(part.notes.slice(firstIndex, lastIndex + 1), tied =>
      convertBeatsToTicks(tied.durationBeats),
    ),
    isSlurred: part.notes[lastIndex].slur ?? false,
    hasFermata: part.notes[lastIndex].fermata ?? false,
    pitch: melodicPitch &&
      spelled && {
        syllable: getSpokenSyllable(
          getSyllable(melodicPitch, span.key, naming),
        ),
        name: formatPitchName(spelled) + spelled.octave,
      },
  };
}
