import { act, renderHook } from '@testing-library/react-native';
import { useWordsDraft } from './useWordsDraft';

const storedItems = new Map();
const mockServices = {
  storage: {
    getItem: async key => storedItems.get(key) ?? null,
    setItem: async (key, value) => storedItems.set(key, value),
    removeItem: async key => storedItems.delete(key),
  },
};

jest.mock('../../services/ServicesContext', () => ({
  useServices: () => mockServices,
}));

const SAVED_DRAFT = { text: 'O God', lang: 'en' };
const TYPED_DRAFT = { text: 'O God our help', lang: 'en' };

async function openWords(sheetId) {
  const hook = renderHook(() => useWordsDraft(sheetId, SAVED_DRAFT));
  await act(async () => {});
  return hook;
}

async function typeWords(sheetId) {
  const hook = await openWords(sheetId);
  await act(async () => hook.result.current[1](TYPED_DRAFT));
  return hook;
}

test('typed words return when the screen was never closed', async () => {
  await typeWords('harvest');

  expect((await openWords('harvest')).result.current[0]).toEqual(TYPED_DRAFT);
});

test('typed words do not appear on another sheet', async () => {
  await typeWords('harvest');

  expect((await openWords('easter')).result.current[0]).toBe(SAVED_DRAFT);
});

test('closing the screen discards typed words', async () => {
  (await typeWords('harvest')).unmount();

  expect((await openWords('harvest')).result.current[0]).toBe(SAVED_DRAFT);
});
