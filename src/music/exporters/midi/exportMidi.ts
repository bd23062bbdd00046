import { getPerformanceOrder } from '../../barOrder';
import { META_TYPE } from '../../midiEvents';
import { getBarNotes } from '../../notes';
import type { Note, Part } from '../../score';
import type { TitledScore } from '../../sheet';
import {
  convertBeatsToTicks,
  getBarSpans,
  getSpanTicks,
  parseTimeSignature,
  type BarSpan,
  type TimeSignature,
} from '../../time';
import { PART_LABELS } from '../partLabels';
import {
  createKeyEvent,
  createNoteOffEvent,
  createNoteOnEvent,
  createTempoEvent,
  createTextEvent,
  createTimeEvent,
  createWrittenTimeEvent,
  encodeMidiFile,
  type MidiEvent,
} from './encodeMidiFile';

const MAX_DENOMINATOR = 32;

/** Returns the bars in the order in which they are sung, at their performed ticks. */
function listPerformedBars(score: TitledScore): BarSpan[] {
  const barSpans = getBarSpans(score);
  let endTick = 0;
  return getPerformanceOrder(score.bars).map(barIndex => {
    const span = barSpans[barIndex];
    const startTick = endTick;
    endTick += getSpanTicks(span);
    return { ...span, startTick, endTick };
  });
}

/** MIDI has no pickup or short bar, so such a bar gets the signature of its actual length. */
function getActualTimeSignature({ bar, timeSig }: BarSpan): TimeSignature {
  let { denominator } = parseTimeSignature(timeSig);
  while (
    !Number.isInteger((bar.durationBeats * denominator) / 4) &&
    denominator < MAX_DENOMINATOR
  ) {
    denominator *= 2;
  }
  return {
    numerator: Math.ceil((bar.durationBeats * denominator) / 4),
    denominator,
  };
}

function createConductorTrack(
  score: TitledScore,
  spans: BarSpan[],
): MidiEvent[] {
  const events = [
    createTextEvent(0, META_TYPE.trackName, score.title),
    createTempoEvent(0, score.tempoBpm),
  ];
  spans.forEach((span, index) => {
    const previous: BarSpan | undefined = spans[index - 1];
    const hasSameTime =
      span.timeSig === previous?.timeSig &&
      span.bar.durationBeats === previous.bar.durationBeats;
    // Importers distrust signatures that appear only once, which may be a program's defaults.
    const isSecondBar = index === 1;
    if (!hasSameTime || isSecondBar) {
      events.push(
        createTimeEvent(span.startTick, getActualTimeSignature(span)),
      );
    }
    if (span.timeSig !== previous?.timeSig) {
      events.push(
        createWrittenTimeEvent(
          span.startTick,
          parseTimeSignature(span.timeSig),
        ),
      );
    }
    if (span.key !== previous?.key || isSecondBar) {
      events.push(createKeyEvent(span.startTick, span.key));
    }
  });
  return events;
}

/** A space after a syllable ends its word. */
function formatLyric(syllable: string): string {
  return syllable.endsWith('-') ? syllable.slice(0, -1) : `${syllable} `;
}

function isTiedTo(note: Note | undefined, next: Note | undefined): boolean {
  return note?.tie === true && note.midiPitch === next?.midiPitch;
}

function createPartTrack(
  part: Part,
  channel: number,
  spans: BarSpan[],
): MidiEvent[] {
  const notes = spans.flatMap(span => getBarNotes(part.notes, span.bar.number));
  const events = [
    createTextEvent(0, META_TYPE.trackName, PART_LABELS[part.name]),
  ];
  let tick = 0;
  notes.forEach((note, index) => {
    if (note.syllable) {
      events.push(
        createTextEvent(tick, META_TYPE.lyric, formatLyric(note.syllable)),
      );
    }
    if (note.lineEnd) {
      events.push(createTextEvent(tick, META_TYPE.lyric, '\r'));
    }
    if (note.midiPitch !== null && !isTiedTo(notes[index - 1], note)) {
      events.push(createNoteOnEvent(tick, channel, note.midiPitch));
    }
    tick += convertBeatsToTicks(note.durationBeats);
    if (note.midiPitch !== null && !isTiedTo(note, notes[index + 1])) {
      events.push(createNoteOffEvent(tick, channel, note.midiPitch));
    }
  });
  return events;
}

/** Writes one track per part, with repeats played out and the words of verse 1. */
export function exportMidi(score: TitledScore): Uint8Array {
  const spans = listPerformedBars(score);
  return encodeMidiFile([
    createConductorTrack(score, spans),
    ...score.parts.map((part, channel) =>
      createPartTrack(part, channel, spans),
    ),
  ]);
}
