import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { META_TYPE, MIDI_STATUS } from '../../midiEvents';
import { getFullBarTicks, TICKS_PER_QUARTER } from '../../time';
import { addErrorLocation, ImportError } from '../importError';
import { assertWithinLimit } from '../limits';
import type { TickRange } from '../parsedScore';
import { DEFAULT_TIME_SIG } from '../signatures';
import { ByteReader } from './ByteReader';
import { readTimeSignatures, type MetaEvent } from './metaEvents';

export interface MidiNote extends TickRange {
  midiPitch: number;
  channel: number;
  chunkIndex: number;
}

/** Times are the performed ones, in the score's ticks and therefore fractional. */
export interface MidiFile {
  /** In order of onset within each track chunk. */
  notes: MidiNote[];
  metaEvents: MetaEvent[];
}

/** RIFF and MacBinary wrappers put the header a little way into the file. */
const HEADER_SEARCH_BYTES = 256;
const SMPTE_FLAG = 0x8000;
/** A file timed in SMPTE frames has no beat; this is MIDI's default tempo. */
const SMPTE_QUARTERS_PER_SECOND = 2;

function readTicksPerQuarter(header: ByteReader): number {
  const division = header.readUnsigned(2);
  const framesPerSecond = 256 - (division >> 8);
  const ticksPerQuarter =
    division & SMPTE_FLAG
      ? (framesPerSecond * (division & 0xff)) / SMPTE_QUARTERS_PER_SECOND
      : division;
  if (ticksPerQuarter === 0) {
    throw new ImportError('damagedFile', 'the MIDI time division is 0');
  }
  return ticksPerQuarter;
}

/** Reads one MTrk chunk into `file`. */
class TrackChunkReader {
  tick = 0;

  private readonly file: MidiFile;
  private readonly chunkIndex: number;
  /** Notes that await their note-off, oldest first, by channel and pitch. */
  private readonly soundingNotes = new Map<number, MidiNote[]>();
  private runningStatus = 0;

  constructor(file: MidiFile, chunkIndex: number) {
    this.file = file;
    this.chunkIndex = chunkIndex;
  }

  /** Returns whether the chunk has an end-of-track event. */
  readEvents(reader: ByteReader, tickScale: number): boolean {
    let isEnded = false;
    let fileTick = 0;
    while (reader.remainingCount > 0 && !isEnded) {
      fileTick += reader.readVariableLength();
      this.tick = fileTick * tickScale;
      const firstByte = reader.readByte();
      if (firstByte === MIDI_STATUS.meta) {
        isEnded = this.readMetaEvent(reader) === META_TYPE.endOfTrack;
      } else if (
        firstByte === MIDI_STATUS.systemExclusive ||
        firstByte === MIDI_STATUS.systemEscape
      ) {
        reader.readBytes(reader.readVariableLength());
      } else {
        this.readChannelEvent(firstByte, reader);
      }
    }
    this.soundingNotes.forEach(notes =>
      notes.forEach(note => (note.endTick = this.tick)),
    );
    return isEnded;
  }

  private readMetaEvent(reader: ByteReader): number {
    const type = reader.readByte();
    const data = reader.readBytes(reader.readVariableLength());
    const { tick, chunkIndex } = this;
    this.file.metaEvents.push({ tick, chunkIndex, type, data });
    assertWithinLimit('tooManyNotes', this.file.metaEvents.length);
    return type;
  }

  private readChannelEvent(firstByte: number, reader: ByteReader): void {
    const hasStatus = firstByte >= MIDI_STATUS.noteOff;
    this.runningStatus = hasStatus ? firstByte : this.runningStatus;
    const command = this.runningStatus & 0xf0;
    if (command === 0 || command === MIDI_STATUS.systemExclusive) {
      throw new ImportError(
        'damagedFile',
        `invalid MIDI status byte ${firstByte}`,
      );
    }
    const midiPitch = (hasStatus ? reader.readByte() : firstByte) & 0x7f;
    if (
      command === MIDI_STATUS.programChange ||
      command === MIDI_STATUS.channelPressure
    ) {
      return;
    }
    const velocity = reader.readByte();
    if (command === MIDI_STATUS.noteOn || command === MIDI_STATUS.noteOff) {
      this.switchNote(
        midiPitch,
        command === MIDI_STATUS.noteOn && velocity > 0,
      );
    }
  }

  private switchNote(midiPitch: number, isOn: boolean): void {
    const { tick, chunkIndex } = this;
    const channel = this.runningStatus & 0x0f;
    const noteKey = (channel << 7) | midiPitch;
    const notes = this.soundingNotes.get(noteKey) ?? [];
    this.soundingNotes.set(noteKey, notes);
    if (isOn) {
      const note = {
        startTick: tick,
        endTick: tick,
        midiPitch,
        channel,
        chunkIndex,
      };
      notes.push(note);
      this.file.notes.push(note);
      assertWithinLimit('tooManyNotes', this.file.notes.length);
    } else {
      const note = notes.shift();
      if (note) {
        note.endTick = tick;
      }
    }
  }
}

function readTrackChunk(
  reader: ByteReader,
  file: MidiFile,
  chunkIndex: number,
  tickScale: number,
): void {
  const byteCount = reader.readUnsigned(4);
  // Some programs overstate the length of the last chunk, which is harmless if it ends properly.
  const isCutShort = byteCount > reader.remainingCount;
  const events = new ByteReader(
    reader.readBytes(Math.min(byteCount, reader.remainingCount)),
  );
  const track = new TrackChunkReader(file, chunkIndex);
  try {
    if (!track.readEvents(events, tickScale) && isCutShort) {
      throw new ImportError('damagedFile', 'unexpected end of MIDI data');
    }
  } catch (error) {
    const timeSig =
      readTimeSignatures(file.metaEvents)[0]?.timeSig ?? DEFAULT_TIME_SIG;
    const bar = Math.floor(track.tick / getFullBarTicks(timeSig)) + 1;
    throw addErrorLocation(error, { bar });
  }
}

/** Reads the notes and meta events of a Standard MIDI File. */
export function readMidiFile(bytes: Uint8Array): MidiFile {
  const headerOffset = isomorphicDecode(
    bytes.subarray(0, HEADER_SEARCH_BYTES),
  ).indexOf('MThd');
  if (headerOffset < 0) {
    throw new ImportError('unsupportedFormat', 'no MThd chunk');
  }
  const reader = new ByteReader(bytes.subarray(headerOffset + 4));
  const header = new ByteReader(
    reader.readBytes(reader.readUnsigned(4)).subarray(2),
  );
  const trackCount = header.readUnsigned(2);
  const tickScale = TICKS_PER_QUARTER / readTicksPerQuarter(header);

  const file: MidiFile = { notes: [], metaEvents: [] };
  for (let chunkIndex = 0; chunkIndex < trackCount; ) {
    if (isomorphicDecode(reader.readBytes(4)) === 'MTrk') {
      readTrackChunk(reader, file, chunkIndex++, tickScale);
    } else {
      reader.readBytes(reader.readUnsigned(4));
    }
  }
  return {
    ...file,
    notes: file.notes.filter(note => note.endTick > note.startTick),
  };
}
