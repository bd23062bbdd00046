import {
  createKeyFromFifths,
  getDohName,
  getKeyFifths,
  getTonicName,
  transposeKey,
} from './key';

const G_MAJOR = createKeyFromFifths(1, 'major');

test.each([
  [2, 'A'],
  [-5, 'D'],
  [3, 'B♭'],
])('G major transposed by %i has doh %s', (semitones, expected) => {
  expect(getDohName(transposeKey(G_MAJOR, semitones))).toBe(expected);
});

test('doh of a minor key is the tonic of its relative major', () => {
  expect(getDohName({ tonic: 4, mode: 'minor' })).toBe('G');
});

test.each([
  [{ tonic: 6, mode: 'major' }, 'G♭'],
  [{ tonic: 3, mode: 'minor' }, 'E♭'],
])('six accidentals are written as flats in %j', (key, expected) => {
  expect(getTonicName(key)).toBe(expected);
});

test('an untransposed key keeps the signature of its source', () => {
  expect(getKeyFifths(transposeKey(createKeyFromFifths(6, 'major'), 0))).toBe(
    6,
  );
});

test('transposition recomputes the signature', () => {
  expect(getKeyFifths(transposeKey(createKeyFromFifths(6, 'major'), 2))).toBe(
    -4,
  );
});
