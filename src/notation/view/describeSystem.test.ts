import { i18n } from '../../i18n/i18n';
import { buildScore } from '../../music/testing/buildScore';
import { engraveScore } from '../testing/engrave';
import { describeSystem } from './describeSystem';

const score = buildScore({ S: 'C5*2=Glo- F#4=ry R', B: 'G2*4' });

test('reads each part in solfa, then the words', () => {
  const [system] = engraveScore(score);
  expect(describeSystem(system, i18n.t).map(({ text }) => text)).toEqual([
    'Soprano, from bar 1: high doh, hold, fe, rest',
    'Bass, from bar 1: low soh, hold, hold, hold',
    'Words: Glory',
  ]);
});

test('joins the notes of one pulse', () => {
  const [system] = engraveScore(buildScore('C4*3/2 D4/2 E4/2 F4/2 G4'));
  expect(describeSystem(system, i18n.t)[0].text).toBe(
    'Melody, from bar 1: doh, hold and ray, me and fah, soh',
  );
});

test('reads a staff in letter names and lengths', () => {
  const [system] = engraveScore(score, { notation: 'staff' });
  expect(describeSystem(system, i18n.t)[0].text).toBe(
    'Soprano, from bar 1: C 5 half note, F sharp 4, rest',
  );
});
