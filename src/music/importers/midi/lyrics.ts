import { findFloorIndex, findMaximum, groupBy } from '../../collections';
import { joinSyllables } from '../../lyrics/syllables';
import { META_TYPE } from '../../midiEvents';
import { assertWithinLimit } from '../limits';
import type { ParsedNote } from '../parsedScore';
import { stripVerseNumber } from '../verseNumbers';
import type { TextEvent } from './textEvents';
import type { TimeMap } from './timeMap';

export interface NoteTrack {
  chunkIndex: number;
  notes: ParsedNote[];
}

interface TimedSyllable {
  tick: number;
  text: string;
  endsWord: boolean;
  endsLine: boolean;
}

/** Below this share of syllables with a space beside them, the file does not mark its words. */
const MIN_SPACED_SHARE = 0.15;
/** Text events are words only when most of them start a note of their own. */
const MIN_KARAOKE_ALIGNED_SHARE = 0.7;

/** Karaoke files put a space or a slash before a syllable; others put a space or a return after it. */
function readSyllables(events: TextEvent[], timeMap: TimeMap): TimedSyllable[] {
  const syllables: TimedSyllable[] = [];
  for (const event of events) {
    const previous = syllables[syllables.length - 1];
    if (previous) {
      previous.endsLine ||= /^ *[/\\\r\n]/.test(event.text);
      previous.endsWord ||= /^[/\\\s]/.test(event.text);
    }
    const text = stripVerseNumber(
      event.text.replace(/^ *[/\\]+|\s+/g, ' ').trim(),
    );
    if (/[^-_]/.test(text)) {
      syllables.push({
        tick: timeMap.mapOnset(event.tick),
        text,
        endsWord: /[\s,.;:!?]$/.test(event.text),
        endsLine: /[\r\n] ?$/.test(event.text),
      });
    }
  }
  const spacedCount = events.filter(event => /^\s|\s$/.test(event.text)).length;
  if (spacedCount >= MIN_SPACED_SHARE * events.length) {
    syllables
      .slice(0, -1)
      .filter(syllable => !syllable.endsWord && !syllable.text.endsWith('-'))
      .forEach(syllable => (syllable.text += '-'));
  }
  return syllables;
}

function countAligned(syllables: TimedSyllable[], track: NoteTrack): number {
  const onsetTicks = new Set(track.notes.map(note => note.startTick));
  return syllables.filter(syllable => onsetTicks.delete(syllable.tick)).length;
}

function addVerse(track: NoteTrack, syllables: TimedSyllable[]): void {
  const verseIndex = track.notes.reduce(
    (count, note) => Math.max(count, note.syllables?.length ?? 0),
    0,
  );
  assertWithinLimit('tooManyVerses', verseIndex + 1);
  const chords = [...groupBy(track.notes, note => note.startTick).values()];
  const getChordIndex = ({ tick }: TimedSyllable): number =>
    findFloorIndex(chords, tick, ([note]) => note.startTick);
  groupBy(syllables, getChordIndex).forEach((chordSyllables, chordIndex) => {
    const chord = chords[chordIndex];
    const verses = Array.from(
      { length: verseIndex },
      (_, index) => chord[0].syllables?.[index] ?? '',
    );
    verses.push(joinSyllables(chordSyllables.map(syllable => syllable.text)));
    for (const note of chord) {
      note.syllables = verses;
      note.lineEnd ??= chordSyllables.some(syllable => syllable.endsLine);
    }
  });
}

/** Sets the words of each track chunk under its own notes, or as a verse of the track that they fit. */
export function attachLyrics(
  tracks: NoteTrack[],
  events: TextEvent[],
  timeMap: TimeMap,
): void {
  const lyricEvents = events.filter(event => event.type === META_TYPE.lyric);
  const isKaraoke =
    lyricEvents.length === 0 &&
    events.some(event => event.text.startsWith('@K'));
  const wordEvents = isKaraoke
    ? events.filter(
        event => event.type === META_TYPE.text && !event.text.startsWith('@'),
      )
    : lyricEvents;
  const eventsByChunk = groupBy(wordEvents, event => event.chunkIndex);
  assertWithinLimit('tooManyVoices', eventsByChunk.size);
  eventsByChunk.forEach((chunkEvents, chunkIndex) => {
    const syllables = readSyllables(chunkEvents, timeMap);
    const ownTracks = tracks.filter(track => track.chunkIndex === chunkIndex);
    const track = findMaximum(
      ownTracks.length > 0 ? ownTracks : tracks,
      other => countAligned(syllables, other),
    );
    if (
      !isKaraoke ||
      countAligned(syllables, track) >=
        MIN_KARAOKE_ALIGNED_SHARE * chunkEvents.length
    ) {
      addVerse(track, syllables);
    }
  });
}
