import { init } from '@sentry/react-native';
import { createNativeCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

function filterEvent(event) {
  createNativeCrashReporter('https://key@sentry.example.org/1');
  return init.mock.lastCall[0].beforeSend(event);
}

beforeEach(() => jest.clearAllMocks());

test('an empty DSN does not start Sentry', () => {
  createNativeCrashReporter('');
  expect(init).not.toHaveBeenCalled();
});

test('a report carries no user, request or extra fields', () => {
  expect(
    filterEvent({ level: 'error', user: {}, request: {}, extra: {} }),
  ).toEqual({ level: 'error' });
});

test('addresses are removed from exception messages', () => {
  const { exception } = filterEvent({
    exception: { values: [{ value: 'No account for ada@example.org' }] },
  });
  expect(exception.values).toEqual([{ value: 'No account for [redacted]' }]);
});
