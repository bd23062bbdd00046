import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useDraftWriter, useStoredDraft } from './useStoredDraft';

const mockServices = { storage: { getItem: jest.fn(), setItem: jest.fn() } };

jest.mock('../../services/ServicesContext', () => ({
  useServices: () => mockServices,
}));

const DRAFT = { text: 'd :r', reading: {} };

test('a draft that cannot be read is offered again, not replaced', async () => {
  mockServices.storage.getItem
    .mockRejectedValueOnce(new Error('storage is busy'))
    .mockResolvedValueOnce(JSON.stringify(DRAFT));
  const { result } = renderHook(useStoredDraft);
  await waitFor(() => expect(result.current.hasFailed).toBe(true));

  await act(async () => result.current.retry());

  expect(result.current.draft).toEqual(DRAFT);
});

test('a failed write is reported', async () => {
  mockServices.storage.setItem.mockRejectedValue(new Error('disk is full'));

  const { result } = renderHook(() => useDraftWriter(DRAFT));

  await waitFor(() => expect(result.current).toBe(true));
});
