import {differenceInMinutes, format, isToday, isYesterday, parseISO} from 'date-fns';

import {isCalendarDate} from '../domain/calendarDate';
import {i18n} from './i18n';
import type {Language} from './languages';

/** A `Date`, an RFC 3339 time, or a `yyyy-MM-dd` day, which is read in the local time zone. */
type DateInput = Date | string;

export type Formatters = {
  /** "14 April 2027" */
  formatDate: (date: DateInput) => string;
  /** Formats a `yyyy-MM-dd` day like `formatDate`, and returns any other text unchanged. */
  formatFieldValue: (value: string) => string;
  /** "Today", "Yesterday" or "2 Nov 2026" */
  formatDay: (date: DateInput) => string;
  /** "Today, 10:12" */
  formatDateTime: (date: DateInput) => string;
  /** "just now", "4 min ago", "3 h ago" or "2 days ago" */
  formatRelativeTime: (date: DateInput, now?: Date) => string;
  /** "240 KB" or "8.4 MB" */
  formatFileSize: (byteCount: number) => string;
};

const datePatterns = {
  en: {long: 'd MMMM yyyy', short: 'd MMM yyyy'},
  zh: {long: 'yyyy年M月d日', short: 'yyyy年M月d日'},
};

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function parseDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : date;
}

function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) {
    return `${kilobytes} KB`;
  }
  const megabytes = Number((byteCount / 1e6).toFixed(byteCount < 1e7 ? 1 : 0));
  return megabytes < 1000 ? `${megabytes} MB` : `${Number((byteCount / 1e9).toFixed(1))} GB`;
}

export function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);
  const patterns = datePatterns[language];

  function formatDate(date: DateInput): string {
    return format(parseDate(date), patterns.long);
  }

  function formatDay(input: DateInput): string {
    const date = parseDate(input);
    if (isToday(date)) {
      return t('common.time.today');
    }
    return isYesterday(date) ? t('common.time.yesterday') : format(date, patterns.short);
  }

  function formatRelativeTime(date: DateInput, now = new Date()): string {
    const minutes = differenceInMinutes(now, parseDate(date));
    if (minutes < 1) {
      return t('common.time.justNow');
    }
    if (minutes < MINUTES_PER_HOUR) {
      return t('common.time.minutesAgo', {count: minutes});
    }
    if (minutes < MINUTES_PER_DAY) {
      return t('common.time.hoursAgo', {count: Math.floor(minutes / MINUTES_PER_HOUR)});
    }
    return t('common.time.daysAgo', {count: Math.floor(minutes / MINUTES_PER_DAY)});
  }

  return {
    formatDate,
    formatFieldValue: value => (isCalendarDate(value) ? formatDate(value) : value),
    formatDay,
    formatDateTime: date =>
      t('common.time.dayAndTime', {day: formatDay(date), time: format(parseDate(date), 'HH:mm')}),
    formatRelativeTime,
    formatFileSize,
  };
}
