import { sumBy, sumValues } from '../../arithmetic';
import { findMaximum, findMinimum, groupBy } from '../../collections';
import { getDohPitchClass, MODES } from '../../key';
import { getPitchClass, MAJOR_SCALE } from '../../pitch';
import type { Key, KeyCandidate, Mode } from '../../score';
import { getEndTick, type ParsedNote } from '../parsedScore';
import type { KeyChange } from './metaEvents';

/** The share of sounding time on each semitone above the tonic, over 246 public-domain hymns. */
const KEY_PROFILES: Record<Mode, number[]> = {
  major: [
    0.293, 0.002, 0.084, 0.002, 0.151, 0.089, 0.007, 0.231, 0.003, 0.072, 0.002,
    0.062,
  ],
  minor: [
    0.241, 0.004, 0.079, 0.188, 0.005, 0.078, 0.002, 0.223, 0.07, 0.002, 0.076,
    0.034,
  ],
};
/** Neighbouring notes are not independent evidence, so each counts as half, up to this total. */
const MAX_EVIDENCE_NOTE_COUNT = 10;
const FINAL_NOTE_LOG_ODDS = 2.5;
const MAX_CANDIDATE_COUNT = 3;
/** A signature is wrong when another leaves this much less of the music chromatic. */
const MIN_CONTRADICTING_SHARE = 0.06;
/** Sequencers write C major by default, so it takes less to overrule. */
const MIN_DEFAULT_CONTRADICTING_SHARE = 0.02;

function measurePitchClassShares(notes: ParsedNote[]): number[] {
  const ticks = new Array<number>(12).fill(0);
  notes.forEach(
    note => (ticks[note.midiPitch % 12] += note.endTick - note.startTick),
  );
  const totalTicks = sumValues(ticks);
  return ticks.map(value => value / totalTicks);
}

function findFinalBassPitchClass(notes: ParsedNote[]): number {
  const lastOnsetTick = findMaximum(notes, note => note.startTick).startTick;
  const finalChord = notes.filter(note => note.endTick > lastOnsetTick);
  return findMinimum(finalChord, note => note.midiPitch).midiPitch % 12;
}

/** Returns the likeliest dohs, each in its likelier mode. */
function rankKeys(notes: ParsedNote[], shares: number[]): KeyCandidate[] {
  const evidenceCount = Math.min(notes.length / 2, MAX_EVIDENCE_NOTE_COUNT);
  const finalPitchClass = findFinalBassPitchClass(notes);
  const keys = MODES.flatMap(mode =>
    shares.map((_, tonic) => {
      const logLikelihood = sumBy(
        shares,
        (share, pitch) =>
          share * Math.log(KEY_PROFILES[mode][getPitchClass(pitch - tonic)]),
      );
      const finalNoteBonus =
        tonic === finalPitchClass ? FINAL_NOTE_LOG_ODDS : 0;
      return {
        tonic,
        mode,
        weight: Math.exp(evidenceCount * logLikelihood + finalNoteBonus),
      };
    }),
  );
  const totalWeight = sumBy(keys, key => key.weight);
  return [...groupBy(keys, getDohPitchClass).values()]
    .map(relativeKeys => {
      const { tonic, mode } = findMaximum(relativeKeys, key => key.weight);
      const confidence = sumBy(relativeKeys, key => key.weight) / totalWeight;
      return { tonic, mode, confidence: Math.min(confidence, 1) };
    })
    .sort((first, second) => second.confidence - first.confidence)
    .slice(0, MAX_CANDIDATE_COUNT);
}

function measureDiatonicShare(shares: number[], key: Key): number {
  const doh = getDohPitchClass(key);
  return sumValues(MAJOR_SCALE.map(degree => shares[(doh + degree) % 12]));
}

function isContradicted(
  statedKey: Key,
  inferredKey: Key,
  shares: number[],
): boolean {
  const gainedShare =
    measureDiatonicShare(shares, inferredKey) -
    measureDiatonicShare(shares, statedKey);
  if (statedKey.tonic !== 0 || statedKey.mode !== 'major') {
    return gainedShare >= MIN_CONTRADICTING_SHARE;
  }
  // A pentatonic tune in G fits the scale of C, but never sounds C.
  return gainedShare >= MIN_DEFAULT_CONTRADICTING_SHARE || shares[0] === 0;
}

/** Keeps the file's key signatures, unless it has none or its only one contradicts the notes. */
export function resolveKeys(
  notes: ParsedNote[],
  statedKeys: KeyChange[],
): { keys: KeyChange[]; keyCandidates: KeyCandidate[] } {
  const shares = measurePitchClassShares(notes);
  const keyCandidates = rankKeys(notes, shares);
  const [{ tonic, mode }] = keyCandidates;
  const endTick = getEndTick(notes);
  const keys = statedKeys.filter(change => change.tick < endTick);
  if (
    keys.length > 1 ||
    (keys.length === 1 && !isContradicted(keys[0].key, { tonic, mode }, shares))
  ) {
    return { keys, keyCandidates: [] };
  }
  return { keys: [{ tick: 0, key: { tonic, mode } }], keyCandidates };
}
