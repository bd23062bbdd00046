import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { createNativeKeepAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('the screen may sleep only after the last lock is released', () => {
  const keepAwake = createNativeKeepAwake();
  const releaseFirst = keepAwake.acquireLock();
  const releaseSecond = keepAwake.acquireLock();
  releaseFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
