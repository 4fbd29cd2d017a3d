import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export function formatChangeDate(isoDate, now) {
  const date = new Date(isoDate);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) {
    return `Today, ${format(date, 'HH:mm')}`;
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return format(date, isSameYear(now, date) ? 'd MMM' : 'd MMM yyyy');
}
