import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const PATTERN_BY_STYLE = {
  full: 'EEE d MMM yyyy',
  date: 'd MMM yyyy',
  dayOfYear: 'EEE d MMM',
  dayOfMonth: 'EEE d',
  weekday: 'EEEE',
  month: 'MMMM yyyy',
};

export type DateStyle = keyof typeof PATTERN_BY_STYLE;

/** Formats a calendar date, YYYY-MM-DD. The phone's time zone has no effect on the result. */
export function formatDate(date: string, style: DateStyle = 'full'): string {
  return format(parseISO(date), PATTERN_BY_STYLE[style]);
}

/** Returns the calendar date of an instant in the phone's own time zone. */
export function getPhoneDate(timeMs: number): string {
  return format(timeMs, 'yyyy-MM-dd');
}
