import { i18n } from '../../i18n/i18n';
import { formatSheetDate } from './formatSheetDate';

test.each([
  ['2027-01-09T08:00', 'Today'],
  ['2027-01-08T00:01', 'Today'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-05T12:00', 'Tuesday'],
  ['2027-01-01T12:00', '1 Jan'],
  ['2026-12-12T12:00', '12 Dec 2026'],
])('on 8 January 2027, %s is "%s"', (timestamp, expected) => {
  expect(formatSheetDate(timestamp, new Date('2027-01-08T20:00'), i18n.t)).toBe(
    expected,
  );
});
