import { buildScore } from '../../../music/testing/buildScore';
import {
  engraveScore,
  getCommands,
  getTextCommands,
} from '../../testing/engrave';

function findTexts(notes: Parameters<typeof buildScore>[0], text: string) {
  return getTextCommands(engraveScore(buildScore(notes))).filter(
    command => command.text === text,
  );
}

test('pulses line up across parts', () => {
  const parts = { S: 'E4 E4/2 F4/2 E4 E4', B: 'C3 C3 C3 C3' };
  expect(findTexts(parts, 'm').map(({ x }) => x)).toEqual(
    findTexts(parts, 'd').map(({ x }) => x),
  );
});

test('pulses are evenly spaced under short words', () => {
  const xs = findTexts(
    'C4=a C4=the C4=I C4=on C4=to C4=all C4=O C4=we',
    'd',
  ).map(({ x }) => x);
  const gaps = xs.slice(1).map((x, index) => Math.round(x - xs[index]));
  expect(new Set(gaps).size).toBe(1);
});

test('transposition changes no syllable or octave mark', () => {
  const score = buildScore('D4 G4 C#5 G5', { keyTonic: 7 });
  expect(getCommands(engraveScore(score, { transposeSemitones: 6 }))).toEqual(
    getCommands(engraveScore(score)),
  );
});

test.each([
  ['above', 'C5*4', -1],
  ['below', 'B3*4', 1],
])('an octave tick stands %s the letter', (_, notes, side) => {
  const systems = engraveScore(buildScore({ S: notes }));
  const [tick] = getCommands(systems).filter(
    command => command.kind === 'rect',
  );
  const [letter] = getTextCommands(systems);
  expect(Math.sign(tick.y + tick.height / 2 - letter.y)).toBe(side);
});

test('one underline joins three notes that share a syllable', () => {
  const systems = engraveScore(buildScore('C4_ D4_ E4 F4'));
  const [underline] = getCommands(systems).filter(
    command => command.kind === 'rect',
  );
  const underlined = getTextCommands(systems).filter(
    ({ role, x }) =>
      role.note && x >= underline.x && x < underline.x + underline.width,
  );
  expect(underlined.map(({ text }) => text)).toEqual(['d', 'r', 'm']);
});
