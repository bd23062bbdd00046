import { deflateRawSync } from 'node:zlib';
import { sortByTick } from '../../collections';
import {
  createNoteOffEvent,
  createNoteOnEvent,
  encodeMidiFile,
  type MidiEvent,
} from '../../exporters/midi/encodeMidiFile';
import { buildScore } from '../../testing/buildScore';
import { convertBeatsToTicks } from '../../time';
import { importScore, type ImportChoices } from '../importScore';
import type { ImportResult } from '../reduction/reduceScore';

/** Imports `body` as an ABC tune in C and 4/4 with quarter-note units. It starts on line 5. */
export function importAbc(body: string, choices?: ImportChoices): ImportResult {
  return importScore(
    { name: 'tune.abc', bytes: Buffer.from(`X:1\nM:4/4\nL:1/4\nK:C\n${body}`) },
    choices,
  );
}

/** `pitch` is a name such as "F#4", and `duration` is in quarter notes by default. */
export function buildXmlNote(
  pitch: string,
  duration = 1,
  content = '',
): string {
  const alteration = Number(pitch[1] === '#') - Number(pitch[1] === 'b');
  return (
    `<note><pitch><step>${pitch[0]}</step><alter>${alteration}</alter>` +
    `<octave>${pitch.slice(
      -1,
    )}</octave></pitch><duration>${duration}</duration>${content}</note>`
  );
}

export function buildXmlLyric(text: string, number = '1'): string {
  return `<lyric number="${number}"><text>${text}</text></lyric>`;
}

/** Builds a partwise document from the contents of each named part's measures. */
export function buildMusicXml(
  measuresByPart: Record<string, string[]>,
): string {
  const parts = Object.entries(measuresByPart);
  const partList = parts.map(
    ([name]) =>
      `<score-part id="${name}"><part-name>${name}</part-name></score-part>`,
  );
  const bodies = parts.flatMap(([name, measures]) => [
    `<part id="${name}">`,
    ...measures.map(
      (content, index) => `<measure number="${index + 1}">${content}</measure>`,
    ),
    '</part>',
  ]);
  return [
    `<score-partwise><part-list>${partList.join('')}</part-list>`,
    ...bodies,
    '</score-partwise>',
  ].join('\n');
}

export function importMusicXml(document: string): ImportResult {
  return importScore({ name: 'score.musicxml', bytes: Buffer.from(document) });
}

/** `declaredSize` replaces the true unpacked size of every entry. */
export function buildZip(
  files: Record<string, string | Buffer>,
  declaredSize?: number,
): Buffer {
  const entries: Buffer[] = [];
  const records: Buffer[] = [];
  for (const [path, content] of Object.entries(files)) {
    const name = Buffer.from(path);
    const packed = deflateRawSync(content);
    const header = Buffer.concat([Buffer.from('PK\x03\x04')], 30);
    header.writeUInt16LE(name.length, 26);
    const record = Buffer.concat([Buffer.from('PK\x01\x02')], 46);
    record.writeUInt16LE(8, 10);
    record.writeUInt32LE(packed.length, 20);
    record.writeUInt32LE(declaredSize ?? Buffer.byteLength(content), 24);
    record.writeUInt16LE(name.length, 28);
    record.writeUInt32LE(Buffer.concat(entries).length, 42);
    entries.push(header, name, packed);
    records.push(record, name);
  }
  const end = Buffer.concat([Buffer.from('PK\x05\x06')], 22);
  end.writeUInt16LE(Object.keys(files).length, 10);
  end.writeUInt32LE(Buffer.concat(entries).length, 16);
  return Buffer.concat([...entries, ...records, end]);
}

interface Performance {
  channel?: number;
  /** The share of its length for which each note is held. */
  gate?: number;
  /** Maps a written beat to the beat on which it is played. */
  getPlayedBeat?: (beat: number) => number;
}

/** Returns the note events of a melody in the notation of `buildScore`. */
export function buildMidiNotes(
  melody: string,
  { channel = 0, gate = 1, getPlayedBeat = beat => beat }: Performance = {},
): MidiEvent[] {
  const getTick = (beat: number): number =>
    convertBeatsToTicks(getPlayedBeat(beat));
  return buildScore(melody, { timeSig: '999/4' }).parts[0].notes.flatMap(
    ({ beat, durationBeats, midiPitch }) =>
      midiPitch === null
        ? []
        : [
            createNoteOnEvent(getTick(beat), channel, midiPitch),
            createNoteOffEvent(
              getTick(beat + gate * durationBeats),
              channel,
              midiPitch,
            ),
          ],
  );
}

export function importMidi(...tracks: MidiEvent[][]): ImportResult {
  return importScore({
    name: 'song.mid',
    bytes: encodeMidiFile(tracks.map(sortByTick)),
  });
}
