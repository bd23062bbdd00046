import { renderHook } from '@testing-library/react-native';
import { loadSkiaRenderer, usePreloadScoreFonts } from './useSkiaRenderer';

const mockServices = { fonts: { readBase64: jest.fn() } };

jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('../renderers/SkiaRenderer');
jest.mock('../../services/ServicesContext', () => ({
  useServices: () => mockServices,
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockServices.fonts = { readBase64: jest.fn().mockResolvedValue('') };
});

test('the fonts are read before any score opens', () => {
  renderHook(usePreloadScoreFonts);

  jest.runOnlyPendingTimers();

  expect(mockServices.fonts.readBase64).toHaveBeenCalled();
});

test('concurrent loads share one renderer', async () => {
  const [first, second] = await Promise.all([
    loadSkiaRenderer(mockServices.fonts),
    loadSkiaRenderer(mockServices.fonts),
  ]);

  expect(second).toBe(first);
});

test('a failed load is not cached', async () => {
  mockServices.fonts.readBase64.mockRejectedValueOnce(new Error('read failed'));
  await expect(loadSkiaRenderer(mockServices.fonts)).rejects.toThrow();

  await expect(loadSkiaRenderer(mockServices.fonts)).resolves.toBeDefined();
});
