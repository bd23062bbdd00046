import { groupBy } from '../../collections';
import { ImportError } from '../importError';
import { assertWithinLimit } from '../limits';
import {
  getEndTick,
  type ImportWarning,
  type ParsedScore,
} from '../parsedScore';
import { findBarLines } from './barLines';
import { snapSequencedTick } from './beatGrid';
import { resolveKeys } from './inferKey';
import { attachLyrics, type NoteTrack } from './lyrics';
import {
  readKeySignatures,
  readPrevailingTempo,
  readTimeSignatures,
  readWrittenTimeSignatures,
} from './metaEvents';
import { quantiseNotes } from './quantiseNotes';
import { readMidiFile, type MidiNote } from './readMidiFile';
import {
  findChunkName,
  findTitle,
  listCopyrightNotices,
  readTextEvents,
} from './textEvents';
import { inferTimeMap, type TimeMap } from './timeMap';

const CHANNEL_COUNT = 16;
const PERCUSSION_CHANNEL = 9;

function createNoteTracks(notes: MidiNote[], timeMap: TimeMap): NoteTrack[] {
  const notesByChannel = groupBy(
    notes,
    note => note.chunkIndex * CHANNEL_COUNT + note.channel,
  );
  assertWithinLimit('tooManyVoices', notesByChannel.size);
  return [...notesByChannel]
    .sort(([firstKey], [secondKey]) => firstKey - secondKey)
    .map(([, channelNotes]) => ({
      chunkIndex: channelNotes[0].chunkIndex,
      notes: quantiseNotes(channelNotes, timeMap),
    }));
}

function mapChanges<Change extends { tick: number }>(
  changes: Change[],
  timeMap: TimeMap,
): Change[] {
  return changes.map(change => ({
    ...change,
    tick: Math.max(0, snapSequencedTick(timeMap.mapTime(change.tick))),
  }));
}

/** Parses a Standard MIDI File, and infers the rhythm, bars and key that it does not state. */
export function parseMidi(bytes: Uint8Array, encoding?: string): ParsedScore {
  const file = readMidiFile(bytes);
  const pitchedNotes = file.notes.filter(
    note => note.channel !== PERCUSSION_CHANNEL,
  );
  if (pitchedNotes.length === 0) {
    throw new ImportError('noNotes', 'the file has no pitched notes');
  }
  const fileTempoBpm = readPrevailingTempo(
    file.metaEvents,
    getEndTick(pitchedNotes),
  );
  const timeMap = inferTimeMap(
    pitchedNotes.map(note => note.startTick),
    fileTempoBpm,
  );
  const tracks = createNoteTracks(pitchedNotes, timeMap);
  const textEvents = readTextEvents(file.metaEvents, encoding);
  attachLyrics(tracks, textEvents, timeMap);

  const notes = tracks.flatMap(track => track.notes);
  // A player who ignored the click also ignored the time signature.
  const statedTimeSigs =
    timeMap.timing === 'playedFreely'
      ? []
      : readTimeSignatures(file.metaEvents);
  const { startTick, barlineTicks, timeSigs } = findBarLines(
    notes,
    mapChanges(statedTimeSigs, timeMap),
  );
  const writtenTimeSigs = mapChanges(
    readWrittenTimeSignatures(file.metaEvents),
    timeMap,
  );
  const { keys, keyCandidates } = resolveKeys(
    notes,
    mapChanges(readKeySignatures(file.metaEvents), timeMap),
  );
  for (const note of notes) {
    note.startTick -= startTick;
    note.endTick -= startTick;
  }

  const isPlayedIn = timeMap.timing !== 'sequenced';
  const warnings: ImportWarning[] = isPlayedIn ? ['quantised'] : [];
  if (pitchedNotes.length < file.notes.length) {
    warnings.push('percussionOmitted');
  }
  return {
    title: findTitle(textEvents, file),
    credits: listCopyrightNotices(textEvents),
    extraVerses: [],
    tempoBpm: fileTempoBpm * timeMap.tempoFactor,
    isModeStated: keyCandidates.length > 0,
    keyCandidates,
    barlineTicks: barlineTicks.map(tick => tick - startTick),
    marks: [
      ...(writtenTimeSigs.length > 0 ? writtenTimeSigs : timeSigs),
      ...keys,
    ].map(mark => ({
      ...mark,
      tick: mark.tick - startTick,
    })),
    endings: [],
    tracks: tracks.map(track => ({
      name: findChunkName(textEvents, track.chunkIndex),
      voices: [{ notes: track.notes, rests: [] }],
      isPlayedIn,
    })),
    warnings,
  };
}
