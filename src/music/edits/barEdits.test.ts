import { buildScore } from '../testing/buildScore';
import { formatPart } from '../testing/formatPart';
import { convertBeatsToTicks } from '../time';
import { scaleLengths, setDownbeat, setTimeSignature } from './barEdits';

const oneBeat = convertBeatsToTicks(1);

test('a waltz written in 4/4 is barred again in 3/4 with a pickup', () => {
  const score = buildScore('D4 G4*2 B4 B4*2 A4 G4*2');
  expect(formatPart(setDownbeat(setTimeSignature(score, '3/4'), oneBeat))).toBe(
    'D4 | G4*2 B4 | B4*2 A4 | G4*2 R',
  );
});

test('a downbeat late in the piece sets the pickup', () => {
  const score = buildScore('C4 D4*4 E4*4');
  expect(formatPart(setDownbeat(score, 5 * oneBeat))).toBe('C4 | D4*4 | E4*4');
});

test('a pickup of rests is dropped', () => {
  expect(formatPart(setDownbeat(buildScore('R C4*4'), oneBeat))).toBe('C4*4');
});

test('a repeat sign that falls inside a new bar splits that bar', () => {
  const score = buildScore('C4*4 D4*2');
  score.bars[0].repeatEnd = true;
  const edited = setTimeSignature(score, '3/4');
  expect(formatPart(edited)).toBe('C4*3~ | C4 | D4*2 | R*3');
  expect(edited.bars[1].repeatEnd).toBe(true);
});

test('a later change of time is kept', () => {
  const bars = [
    { number: 1, durationBeats: 4 },
    { number: 2, durationBeats: 3, timeSig: '3/4' },
  ];
  const edited = setTimeSignature(
    buildScore('C4*2 D4*2 E4*3', { bars }),
    '2/4',
  );
  expect(formatPart(edited)).toBe('C4*2 | D4*2 | E4*3');
  expect(edited.bars[2].timeSig).toBe('3/4');
});

test('doubling the lengths doubles the pickup', () => {
  const score = buildScore('G3/2 C4 D4 E4*2', { pickupBeats: 0.5 });
  expect(formatPart(scaleLengths(score, 2))).toBe('G3 | C4*2 D4*2 | E4*4');
});

test('halving the lengths halves the tempo, so the music sounds the same', () => {
  const halved = scaleLengths(buildScore('C4*4 D4*4', { tempoBpm: 144 }), 0.5);
  expect([formatPart(halved), halved.tempoBpm]).toEqual(['C4*2 D4*2', 72]);
});

test('lengths are not halved below a demisemiquaver', () => {
  const score = buildScore('C4/8 D4');
  expect(scaleLengths(score, 0.5)).toBe(score);
});
