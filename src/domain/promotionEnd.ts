import {format, isSameDay, subMilliseconds} from 'date-fns';

/**
 * Returns the last day of a promotion in the device's time zone. endAt is exclusive.
 * `time` is set when the promotion ends during that day, because the company is in another zone.
 */
export function getPromotionEnd(endAt: string): {lastDay: Date; time: string | null} {
  const end = new Date(endAt);
  const lastDay = subMilliseconds(end, 1);
  return {lastDay, time: isSameDay(lastDay, end) ? format(end, 'HH:mm') : null};
}
