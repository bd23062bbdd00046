import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

/** Returns "Today", "Yesterday", a weekday within the week, and otherwise the date. */
export function formatSheetDate(
  timestamp: string,
  now: Date,
  t: TFunction,
): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 1) {
    return t(dayCount === 1 ? 'library.row.yesterday' : 'library.row.today');
  }
  if (dayCount < 7) {
    return format(timestamp, 'EEEE');
  }
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}
