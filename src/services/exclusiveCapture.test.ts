import { createExclusiveCapture } from './exclusiveCapture';

function setUp() {
  const calls = [];
  const startCapture = createExclusiveCapture(async () => {
    calls.push('open');
    return async () => {
      calls.push('close');
    };
  });
  return { calls, startCapture };
}

const createListener = () => ({
  onSamples: jest.fn(),
  onInterrupted: jest.fn(),
});

test('closes the input before a second owner opens it', async () => {
  const { calls, startCapture } = setUp();
  await Promise.all([
    startCapture(createListener()),
    startCapture(createListener()),
  ]);
  expect(calls).toEqual(['open', 'close', 'open']);
});

test('notifies the preempted owner', async () => {
  const { startCapture } = setUp();
  const firstListener = createListener();
  await startCapture(firstListener);
  await startCapture(createListener());
  expect(firstListener.onInterrupted).toHaveBeenCalledTimes(1);
});

test('a preempted owner cannot stop the new capture', async () => {
  const { calls, startCapture } = setUp();
  const firstCapture = await startCapture(createListener());
  await startCapture(createListener());
  await firstCapture.stop();
  expect(calls).toEqual(['open', 'close', 'open']);
});

test('closes the input once when stopped twice', async () => {
  const { calls, startCapture } = setUp();
  const capture = await startCapture(createListener());
  await Promise.all([capture.stop(), capture.stop()]);
  expect(calls).toEqual(['open', 'close']);
});
