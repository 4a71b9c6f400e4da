import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const RECENT_DAY_NAMES = ['today', 'yesterday'];

/** Returns "today", "yesterday", "Jan 3" or, in another year, "Dec 18, 2025". */
export function formatDay(date) {
  const now = new Date();
  return (
    RECENT_DAY_NAMES[differenceInCalendarDays(now, date)] ??
    format(date, isSameYear(now, date) ? 'MMM d' : 'MMM d, yyyy')
  );
}
