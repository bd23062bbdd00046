import { buildScore } from '../../music/testing/buildScore';
import { SingAlongCheck } from './SingAlongCheck';

const FRAMES_PER_NOTE = 8;
const { notes } = buildScore('C4 E4 G4 A4', { timeSig: '2/4' }).parts[0];

/** Sings one pitch for each note, `lagFrameCount` frames late, and then stays silent. */
function singPitches(
  check: SingAlongCheck,
  pitches: (number | null)[],
  lagFrameCount = 0,
) {
  for (let frame = 0; frame < (notes.length + 1) * FRAMES_PER_NOTE; frame++) {
    check.addFrame(
      pitches[Math.floor((frame - lagFrameCount) / FRAMES_PER_NOTE)] ?? null,
      notes[Math.floor(frame / FRAMES_PER_NOTE)],
    );
  }
  return check.getMissedBars();
}

test('accepts slightly flat singing an octave down', () => {
  expect(singPitches(new SingAlongCheck(), [47.7, 51.7, 54.7, 56.7])).toEqual(
    [],
  );
});

test('allows for the latency of wireless headphones', () => {
  expect(singPitches(new SingAlongCheck(), [60, 64, 67, 69], 6)).toEqual([]);
});

test('marks the bar of a note that is a semitone out', () => {
  expect(singPitches(new SingAlongCheck(), [60, 64, 66, 69])).toEqual([2]);
});

test('marks the bar of a missed entry', () => {
  expect(singPitches(new SingAlongCheck(), [null, 64, 67, 69])).toEqual([1]);
});

test('clears a bar once it is sung correctly', () => {
  const check = new SingAlongCheck();
  singPitches(check, [60, 64, 66, 69]);
  expect(singPitches(check, [60, 64, 67, 69])).toEqual([]);
});
