import type { KeyCandidate, Score } from '../../src/music/score';
import { extractMelody, measureSheet } from './sheetMetrics';
import { computeMean, computeShare, roundToThousandths } from './statistics';
import type { TranscribedClip, WrittenMelody } from './types';

const CHOOSER_THRESHOLD = 0.75;

interface KeyOutcome {
  confidence: number;
  /** The index of the right doh among the candidates, or -1. */
  rank: number;
}

interface CalibrationRow {
  clips: number;
  meanConfidence: number;
  firstIsRight: number;
  rightIsOffered: number;
}

function findKeyOutcome(expected: WrittenMelody, sheet: Score): KeyOutcome {
  const melody = extractMelody(sheet, 'melody');
  const isRight = ({ tonic, mode }: KeyCandidate): boolean =>
    measureSheet(expected, { ...melody, keyTonic: tonic, mode }).doh === 1;
  return {
    confidence: sheet.keyCandidates[0].confidence,
    rank: sheet.keyCandidates.findIndex(isRight),
  };
}

function summariseOutcomes(outcomes: KeyOutcome[]): CalibrationRow {
  return {
    clips: outcomes.length,
    meanConfidence: roundToThousandths(
      computeMean(outcomes.map(({ confidence }) => confidence)),
    ),
    firstIsRight: roundToThousandths(
      computeShare(outcomes, ({ rank }) => rank === 0),
    ),
    rightIsOffered: roundToThousandths(
      computeShare(outcomes, ({ rank }) => rank >= 0),
    ),
  };
}

/** Splits the clips by whether the app would open the doh chooser. */
export function measureCalibration(
  clips: TranscribedClip[],
): Record<'confident' | 'chooser', CalibrationRow> {
  const outcomes = clips.flatMap(
    ({ labels: { score }, transcription: { sheet } }) =>
      score && !score.keyAmbiguous && sheet
        ? [findKeyOutcome(score, sheet)]
        : [],
  );
  return {
    confident: summariseOutcomes(
      outcomes.filter(({ confidence }) => confidence >= CHOOSER_THRESHOLD),
    ),
    chooser: summariseOutcomes(
      outcomes.filter(({ confidence }) => confidence < CHOOSER_THRESHOLD),
    ),
  };
}
