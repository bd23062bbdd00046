import { centreRange, moveEnd, moveStart } from './excerptRange';

const createRange = (excerptStartSec, excerptEndSec) => ({
  excerptStartSec,
  excerptEndSec,
});

test('dragging keeps the length', () => {
  expect(centreRange(createRange(0, 180), 200, 600)).toEqual(
    createRange(110, 290),
  );
});

test('dragging stops at the end of the file', () => {
  expect(centreRange(createRange(0, 180), 590, 600)).toEqual(
    createRange(420, 600),
  );
});

test('a later start shortens the range', () => {
  expect(moveStart(createRange(0, 180), 5, 600)).toEqual(createRange(5, 180));
});

test('an earlier start pulls the end to stay within three minutes', () => {
  expect(moveStart(createRange(60, 240), -5, 600)).toEqual(
    createRange(55, 235),
  );
});

test('a later end pulls the start to stay within three minutes', () => {
  expect(moveEnd(createRange(0, 180), 5, 600)).toEqual(createRange(5, 185));
});

test('the range is never shorter than five seconds', () => {
  expect(moveEnd(createRange(0, 5), -5, 600)).toEqual(createRange(0, 5));
});
