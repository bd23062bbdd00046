import { randomUUID } from 'node:crypto';
import { setTypedVerses } from '../../src/music/lyrics/verseText';
import type { Sheet } from '../../src/music/sheet';
import { buildSheet } from '../../src/music/testing/buildScore';

const OLD_HUNDREDTH = {
  S: 'G4 G4 F#4 E4 D4 G4 A4 B4 B4 B4 B4 A4 G4 C5 B4 A4 G4 A4 B4 A4 G4 E4 F#4 G4 D5 B4 G4 A4 C5 B4 A4 G4',
  A: 'D4 D4 D4 B3 D4 B3 D4 D4 D4 D4 G4 F#4 G4 G4 G4 F#4 D4 F#4 G4 F#4 D4 C4 D4 D4 G4 G4 G4 F#4 A4 G4 F#4 D4',
  T: 'B3 B3 A3 G3 F#3 G3 F#3 G3 G3 B3 D4 D4 B3 E4 D4 D4 B3 D4 D4 D4 B3 G3 A3 B3 B3 D4 B3 D4 E4 D4 C4 B3',
  B: 'G3 G3 D3 E3 B2 E3 D3 G2 G3 G3 G3 D3 E3 C3 G3 D3 G3 D3 G3 D3 G2 C3 A2 G2 G3 G3 E3 D3 A2 D3 D3 G2',
};

const VERSES = [
  'All people that on earth do dwell,\nSing to the Lord with cheerful voice;\nHim serve with mirth, his praise forth tell;\nCome ye before him and rejoice.',
  'Know that the Lord is God indeed;\nWithout our aid he did us make;\nWe are his folk, he doth us feed,\nAnd for his sheep he doth us take.',
];

/** Four parts in G with two verses. */
export function buildHymnSheet(fields: Partial<Sheet> = {}): Sheet {
  const sheet = buildSheet(OLD_HUNDREDTH, {
    id: randomUUID(),
    title: 'All people that on earth',
    tune: 'Old Hundredth',
    metre: 'L.M.',
    keyTonic: 7,
    tempoBpm: 84,
    pickupBeats: 1,
    ...fields,
  });
  return setTypedVerses(sheet, VERSES, 'en');
}

/** The same tune as a transcription: no words, an unclear key and two doubtful notes. */
export function buildTranscribedSheet(fields: Partial<Sheet> = {}): Sheet {
  const sheet = buildSheet(OLD_HUNDREDTH.S, {
    id: randomUUID(),
    title: 'Sunday chorus',
    source: 'mic',
    keyTonic: 7,
    tempoBpm: 84,
    pickupBeats: 1,
    keyCandidates: [
      { tonic: 7, mode: 'major', confidence: 0.6 },
      { tonic: 2, mode: 'major', confidence: 0.27 },
      { tonic: 4, mode: 'minor', confidence: 0.13 },
    ],
    ...fields,
  });
  sheet.parts[0].notes[2].confidence = 0.3;
  sheet.parts[0].notes[6].confidence = 0.3;
  return sheet;
}
