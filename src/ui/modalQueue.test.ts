import { ModalQueue } from './modalQueue';

function createQueue(...ids) {
  const queue = new ModalQueue();
  ids.forEach(id => queue.addRequest(id));
  queue.markPresented(ids[0]);
  return queue;
}

test('a single request is visible at once', () => {
  expect(createQueue('menu').isVisible('menu')).toBe(true);
});

test('no modal is visible while the previous one is hiding', () => {
  const queue = createQueue('menu', 'confirm');
  expect([queue.isVisible('menu'), queue.isVisible('confirm')]).toEqual([
    false,
    false,
  ]);
});

test('the latest request is visible after the previous modal has hidden', () => {
  const queue = createQueue('menu', 'confirm');
  queue.markHidden('menu');
  expect(queue.isVisible('confirm')).toBe(true);
});

test('a covered modal returns when the later one closes', () => {
  const queue = createQueue('menu', 'confirm');
  queue.markHidden('menu');
  queue.markPresented('confirm');
  queue.removeRequest('confirm');
  queue.markHidden('confirm');
  expect(queue.isVisible('menu')).toBe(true);
});

test('a request that was never presented does not block a later one', () => {
  const queue = new ModalQueue();
  queue.addRequest('menu');
  queue.addRequest('confirm');
  expect(queue.isVisible('confirm')).toBe(true);
});
