import { getDohName, getOpeningKey } from '../key';
import { formatOpeningSyllables } from '../solfa/openingSolfa';
import { buildScore } from '../testing/buildScore';
import { movePitch } from './pitchEdits';
import {
  applyGeneratedParts,
  changeDoh,
  removeGeneratedParts,
} from './sheetEdits';
import { createPosition } from './testing/createPosition';

describe('changeDoh', () => {
  test('names the same pitches from the new doh', () => {
    const changed = changeDoh(buildScore('G4 A4 B4'), {
      tonic: 7,
      mode: 'major',
    });
    expect(formatOpeningSyllables(changed)).toBe('d r m');
  });

  test('an import in sharps gets F♯ rather than G♭', () => {
    const score = buildScore('B4', { keyTonic: 11, keyFifths: 5 });
    expect(
      getDohName(getOpeningKey(changeDoh(score, { tonic: 6, mode: 'major' }))),
    ).toBe('F♯');
  });
});

describe('generated parts', () => {
  const melody = buildScore('E4*4');
  const parts = buildScore({ S: 'E4*4', B: 'C3*4' }).parts.map(part => ({
    ...part,
    generated: part.name !== 'S',
  }));

  test('removing them gives back the melody', () => {
    expect(
      removeGeneratedParts(applyGeneratedParts(melody, melody, parts)),
    ).toEqual(melody);
  });

  test('they are refused when the melody changed during the request', () => {
    const edited = movePitch(melody, createPosition(0), 'step', 1);
    expect(applyGeneratedParts(edited, melody, parts)).toBe(edited);
  });
});
