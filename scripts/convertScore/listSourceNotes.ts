import { sortByTick } from '../../src/music/collections';
import {
  getScoreFormat,
  parseScoreFile,
  type ScoreFile,
} from '../../src/music/importers/importScore';
import { runToCompletion } from '../../src/music/importers/incremental';
import {
  readKeySignatures,
  readTimeSignatures,
} from '../../src/music/importers/midi/metaEvents';
import { readMidiFile } from '../../src/music/importers/midi/readMidiFile';
import {
  compareOnsets,
  type BarMark,
  type ParsedNote,
} from '../../src/music/importers/parsedScore';
import { getKeyFifths, getOpeningKey } from '../../src/music/key';
import type { Score } from '../../src/music/score';
import {
  convertBeatsToTicks,
  convertTicksToBeats,
  getBarSpans,
  getNoteStartTick,
} from '../../src/music/time';

export interface SourceNotes {
  /** Start and duration in quarter notes, then MIDI pitch. */
  notes: number[][];
  keyFifths: number | null;
  timeSig: string | null;
}

function joinTiedNotes(notes: ParsedNote[]): ParsedNote[] {
  const joinedNotes: ParsedNote[] = [];
  let tiedNotes: ParsedNote[] = [];
  for (const note of [...notes].sort(compareOnsets)) {
    const head = tiedNotes.find(
      other =>
        other.endTick === note.startTick && other.midiPitch === note.midiPitch,
    );
    const joined = Object.assign(head ?? { ...note }, {
      endTick: note.endTick,
      tie: note.tie,
    });
    tiedNotes = tiedNotes.filter(
      other => other !== head && other.endTick >= note.startTick,
    );
    if (note.tie) {
      tiedNotes.push(joined);
    }
    if (!head) {
      joinedNotes.push(joined);
    }
  }
  return joinedNotes;
}

function formatNotes(notes: ParsedNote[], marks: BarMark[]): SourceNotes {
  const roundBeats = (ticks: number): number =>
    Number(convertTicksToBeats(ticks).toFixed(6));
  const findOpeningMark = (field: 'key' | 'timeSig'): BarMark | undefined => {
    const changes = sortByTick(marks.filter(mark => mark[field]));
    return changes.filter(mark => mark.tick === changes[0].tick).pop();
  };
  const key = findOpeningMark('key')?.key;
  return {
    notes: notes
      .map(note => [
        roundBeats(note.startTick),
        roundBeats(note.endTick - note.startTick),
        note.midiPitch,
      ])
      .sort(
        (first, second) =>
          first[0] - second[0] || first[1] - second[1] || first[2] - second[2],
      ),
    keyFifths: key ? getKeyFifths(key) : null,
    timeSig: findOpeningMark('timeSig')?.timeSig ?? null,
  };
}

/** Lists every sounding note of a file, before quantisation and reduction to parts. */
export function listFileNotes(
  file: ScoreFile,
  tuneIndex?: number,
): SourceNotes {
  if (getScoreFormat(file) === 'midi') {
    const { notes, metaEvents } = readMidiFile(file.bytes);
    return formatNotes(notes, [
      ...readTimeSignatures(metaEvents),
      ...readKeySignatures(metaEvents),
    ]);
  }
  const { tracks, marks } = runToCompletion(parseScoreFile(file, tuneIndex));
  // Ties are joined within each voice first, so that a unison cannot take another voice's tie.
  const notes = tracks.flatMap(track =>
    joinTiedNotes(track.voices.flatMap(voice => joinTiedNotes(voice.notes))),
  );
  return formatNotes(notes, marks);
}

export function listScoreNotes(score: Score): SourceNotes {
  const barSpans = getBarSpans(score);
  const notes = score.parts.flatMap(part =>
    joinTiedNotes(
      part.notes.flatMap(note => {
        const startTick = getNoteStartTick(barSpans, note);
        const endTick = startTick + convertBeatsToTicks(note.durationBeats);
        const { midiPitch, tie } = note;
        return midiPitch === null ? [] : { startTick, endTick, midiPitch, tie };
      }),
    ),
  );
  return formatNotes(notes, [
    { tick: 0, key: getOpeningKey(score), timeSig: score.timeSig },
  ]);
}
