import { isomorphicEncode, TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { getKeyFifths } from '../../key';
import {
  META_TYPE,
  MICROSECONDS_PER_MINUTE,
  MIDI_STATUS,
  WRITTEN_TIME_PREFIX,
} from '../../midiEvents';
import type { Key } from '../../score';
import { TICKS_PER_QUARTER, type TimeSignature } from '../../time';

export interface MidiEvent {
  /** In the score's ticks. */
  tick: number;
  bytes: number[];
}

/** The resolution that sequencers expect; the score's own is finer than some accept. */
const FILE_TICKS_PER_QUARTER = 960;
const SIMULTANEOUS_TRACKS_FORMAT = 1;
const VELOCITY = 80;
const CLOCKS_PER_CLICK = 24;
const THIRTY_SECONDS_PER_QUARTER = 8;

function encodeUnsigned(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_, index) => (value >> (8 * (byteCount - 1 - index))) & 0xff,
  );
}

function encodeVariableLength(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let remainder = value >> 7; remainder > 0; remainder >>= 7) {
    bytes.unshift((remainder & 0x7f) | 0x80);
  }
  return bytes;
}

function createMetaEvent(
  tick: number,
  type: number,
  data: number[],
): MidiEvent {
  return {
    tick,
    bytes: [
      MIDI_STATUS.meta,
      type,
      ...encodeVariableLength(data.length),
      ...data,
    ],
  };
}

export function createTextEvent(
  tick: number,
  type: number,
  text: string,
): MidiEvent {
  return createMetaEvent(
    tick,
    type,
    Array.from(new TextEncoder().encode(text)),
  );
}

export function createTempoEvent(tick: number, tempoBpm: number): MidiEvent {
  const microsecondsPerQuarter = Math.round(MICROSECONDS_PER_MINUTE / tempoBpm);
  return createMetaEvent(
    tick,
    META_TYPE.tempo,
    encodeUnsigned(microsecondsPerQuarter, 3),
  );
}

export function createKeyEvent(tick: number, key: Key): MidiEvent {
  return createMetaEvent(tick, META_TYPE.keySignature, [
    getKeyFifths(key) & 0xff,
    key.mode === 'minor' ? 1 : 0,
  ]);
}

export function createTimeEvent(
  tick: number,
  { numerator, denominator }: TimeSignature,
): MidiEvent {
  return createMetaEvent(tick, META_TYPE.timeSignature, [
    numerator,
    Math.log2(denominator),
    CLOCKS_PER_CLICK,
    THIRTY_SECONDS_PER_QUARTER,
  ]);
}

export function createWrittenTimeEvent(
  tick: number,
  { numerator, denominator }: TimeSignature,
): MidiEvent {
  return createMetaEvent(tick, META_TYPE.sequencerSpecific, [
    ...WRITTEN_TIME_PREFIX,
    numerator,
    Math.log2(denominator),
  ]);
}

export function createNoteOnEvent(
  tick: number,
  channel: number,
  midiPitch: number,
): MidiEvent {
  return {
    tick,
    bytes: [MIDI_STATUS.noteOn | channel, midiPitch & 0x7f, VELOCITY],
  };
}

export function createNoteOffEvent(
  tick: number,
  channel: number,
  midiPitch: number,
): MidiEvent {
  return { tick, bytes: [MIDI_STATUS.noteOff | channel, midiPitch & 0x7f, 0] };
}

function encodeChunk(type: string, data: number[]): number[] {
  return Array.from(isomorphicEncode(type)).concat(
    encodeUnsigned(data.length, 4),
    data,
  );
}

function encodeTrack(events: MidiEvent[]): number[] {
  const endEvent = createMetaEvent(
    events[events.length - 1]?.tick ?? 0,
    META_TYPE.endOfTrack,
    [],
  );
  let previousFileTick = 0;
  const data = [...events, endEvent].flatMap(({ tick, bytes }) => {
    const fileTick = Math.round(
      (tick * FILE_TICKS_PER_QUARTER) / TICKS_PER_QUARTER,
    );
    const delta = encodeVariableLength(fileTick - previousFileTick);
    previousFileTick = fileTick;
    return delta.concat(bytes);
  });
  return encodeChunk('MTrk', data);
}

/** The events of each track must be in time order. */
export function encodeMidiFile(tracks: MidiEvent[][]): Uint8Array {
  const header = [
    SIMULTANEOUS_TRACKS_FORMAT,
    tracks.length,
    FILE_TICKS_PER_QUARTER,
  ].flatMap(value => encodeUnsigned(value, 2));
  return Uint8Array.from(
    encodeChunk('MThd', header).concat(...tracks.map(encodeTrack)),
  );
}
