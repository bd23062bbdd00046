import { createKeyFromFifths, getKeyFifths } from '../../key';
import { getPitchClass } from '../../pitch';
import { VOICE_NAMES, type Key, type PartName } from '../../score';
import type { TitledScore } from '../../sheet';
import { ImportError } from '../importError';
import {
  getEndTick,
  type ImportWarning,
  type ParsedRest,
  type ParsedScore,
} from '../parsedScore';
import { buildBars, type Barring } from './buildBars';
import { buildPart } from './buildPart';
import type { Line } from './chordVoicing';
import { restoreExactTuplets } from './exactTuplets';
import { createHeadings, findUnreadableText } from './headings';
import { restoreLowVoiceOctave } from './lowVoices';
import {
  inferLineEnds,
  resolveLineEnds,
  resolveSlurs,
  resolveTies,
} from './phrasing';
import { shareWords } from './shareWords';
import { splitTrack } from './splitTrack';
import {
  MAX_PART_COUNT,
  profileTrack,
  type TrackProfile,
} from './trackProfile';
import { selectTracks } from './trackSelection';
import { alignVerses } from './verses';
import { inferLanguage, removeSungStanzas } from './verseTexts';
import { assignVoices } from './voiceAssignment';
import { writeOutCoda } from './writeOutCoda';

export interface ImportedTrack extends TrackProfile {
  /** The parts of the score that came from this track. */
  partNames: PartName[];
}

export interface ImportResult {
  score: TitledScore;
  warnings: ImportWarning[];
  /** Every track of the source. */
  tracks: ImportedTrack[];
  /** The tracks that are not in `score`, such as an accompaniment. */
  omittedTracks: TrackProfile[];
  /** The file does not make clear which tracks are sung. */
  isSelectionUncertain: boolean;
}

interface SungLine extends Line {
  trackIndex: number;
  printedRests: ParsedRest[];
}

const MIN_CHORD_LINE_COUNT = 3;

function extractLines(
  parsed: ParsedScore,
  tracks: TrackProfile[],
): { lines: SungLine[]; hasExtraNotes: boolean } {
  const splitTracks = assignVoices(tracks).map(({ trackIndex, voices }) => {
    const track = parsed.tracks[trackIndex];
    const printedRests = track.voices.flatMap(voice => voice.rests);
    const split = splitTrack(track, voices);
    return {
      ...split,
      lines: split.lines.map(line => ({ ...line, trackIndex, printedRests })),
    };
  });
  const lines = splitTracks
    .flatMap(split => split.lines)
    .filter(line => line.notes.length > 0)
    .sort(
      (first, second) =>
        VOICE_NAMES.indexOf(first.voice) - VOICE_NAMES.indexOf(second.voice),
    );

  if (lines.length === 0) {
    throw new ImportError('noNotes', 'the selected tracks have no sung notes');
  }

  lines.forEach(line => resolveTies(line.notes));
  shareWords(
    lines[0],
    splitTracks.map(split => split.lines),
  );
  alignVerses(lines.map(line => line.notes));
  if (
    !lines.some(line =>
      [...line.notes, ...line.printedRests].some(note => note.lineEnd),
    )
  ) {
    inferLineEnds(lines[0].notes);
  }
  lines.forEach(line => resolveSlurs(line.notes));
  lines.forEach(line => resolveLineEnds(line.notes));
  return {
    lines,
    hasExtraNotes: splitTracks.some(split => split.hasExtraNotes),
  };
}

/** A bare key signature is minor when the harmony closes on lah. */
function resolveOpeningKey(
  parsed: ParsedScore,
  { key, bars }: Barring,
  lines: Line[],
): Key {
  if (
    parsed.isModeStated ||
    lines.length < MIN_CHORD_LINE_COUNT ||
    bars.some(bar => bar.key)
  ) {
    return key;
  }
  const bassNotes = lines[lines.length - 1].notes;
  const minorKey = createKeyFromFifths(getKeyFifths(key), 'minor');
  const finalPitch = bassNotes[bassNotes.length - 1].midiPitch;
  return getPitchClass(finalPitch) === minorKey.tonic ? minorKey : key;
}

function buildScore(
  parsed: ParsedScore,
  barring: Barring,
  lines: SungLine[],
): TitledScore {
  const key = resolveOpeningKey(parsed, barring, lines);
  const bars = barring.bars.map(({ toCoda, ...bar }) => bar);
  return {
    ...createHeadings(parsed),
    keyTonic: key.tonic,
    mode: key.mode,
    ...(key.fifths !== undefined && { keyFifths: key.fifths }),
    keyCandidates: parsed.keyCandidates,
    timeSig: barring.timeSig,
    bars,
    parts: lines.map(({ voice, notes, printedRests }) =>
      buildPart(
        lines.length === 1 ? 'melody' : voice,
        notes,
        printedRests,
        bars,
      ),
    ),
  };
}

/**
 * Reduces a parsed file to a melody or to S, A, T and B. `trackIndexes` names
 * one to four tracks to use in place of those that appear to be sung.
 */
export function reduceScore(
  source: ParsedScore,
  trackIndexes?: number[],
): ImportResult {
  const correctedTracks = source.tracks.map(restoreLowVoiceOctave);
  const parsed = restoreExactTuplets({ ...source, tracks: correctedTracks });
  const tracks = parsed.tracks.map(profileTrack);
  const selection = trackIndexes
    ? {
        tracks: tracks.filter(track => trackIndexes.includes(track.index)),
        isUncertain: false,
      }
    : selectTracks(tracks);
  if (selection.tracks.length < 1 || selection.tracks.length > MAX_PART_COUNT) {
    throw new RangeError(
      `trackIndexes [${trackIndexes}] must name 1 to ${MAX_PART_COUNT} of ${tracks.length} tracks`,
    );
  }
  const { lines, hasExtraNotes } = extractLines(parsed, selection.tracks);
  const barring = buildBars(
    parsed,
    getEndTick(lines.flatMap(line => line.notes)),
  );
  const score = removeSungStanzas(buildScore(parsed, barring, lines));
  const writtenOutCoda = writeOutCoda(score, barring.bars);

  const warnings = [...parsed.warnings];
  if (hasExtraNotes) {
    warnings.push('extraNotes');
  }
  if (
    selection.tracks.some(
      ({ index }) => correctedTracks[index] !== source.tracks[index],
    )
  ) {
    warnings.push('octaveLowered');
  }
  if (writtenOutCoda) {
    warnings.push('codaWrittenOut');
  }
  if (findUnreadableText(score)) {
    warnings.push('unreadableText');
  }
  return {
    score: { ...score, ...writtenOutCoda, lyricsLang: inferLanguage(score) },
    warnings,
    tracks: tracks.map(track => ({
      ...track,
      partNames: score.parts
        .filter((_, index) => lines[index].trackIndex === track.index)
        .map(part => part.name),
    })),
    omittedTracks: tracks.filter(track => !selection.tracks.includes(track)),
    isSelectionUncertain: selection.isUncertain,
  };
}
