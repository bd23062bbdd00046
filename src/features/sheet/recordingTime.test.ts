import { createPosition } from '../../music/edits/testing/createPosition';
import { buildScore } from '../../music/testing/buildScore';
import { getRecordingStartSec } from './recordingTime';

const score = buildScore({ S: 'C4 D4 E4*2', B: 'C3 G2*3' });
score.parts[0].notes[1].recordingSec = 2.15;

test.each([
  ['a transcribed note', createPosition(1, 'S')],
  ['a note added after it', createPosition(2, 'S')],
  ['a generated note under it', createPosition(1, 'B')],
])('the recording starts just before the onset for %s', (_name, position) => {
  expect(getRecordingStartSec(score, position)).toBeCloseTo(2);
});
