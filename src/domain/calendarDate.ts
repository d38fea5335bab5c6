import {format, isValid, parseISO} from 'date-fns';

/** Whether `text` is an existing day in the form `yyyy-MM-dd`. */
export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** Returns the day of `date` in the local time zone as `yyyy-MM-dd`. */
export function formatCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
