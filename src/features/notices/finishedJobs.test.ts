import { findNewlyFinishedJob } from './finishedJobs';

const running = { a: { id: 'a', state: 'analysing' } };
const done = { a: { id: 'a', state: 'done' } };

test('a job that has just ended is found', () => {
  expect(findNewlyFinishedJob(running, done)).toBe(done.a);
});

test('a job that had already ended is not found again', () => {
  expect(findNewlyFinishedJob(done, done)).toBeUndefined();
});

test('a cancelled job is not found', () => {
  const cancelled = { a: { id: 'a', state: 'failed', error: 'cancelled' } };
  expect(findNewlyFinishedJob(running, cancelled)).toBeUndefined();
});
