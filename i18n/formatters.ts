import dayjs from 'dayjs';

import { i18n } from './i18n';
import type { Language } from './languages';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const BYTES_PER_UNIT = 1000;
const DAYS_PER_WEEK = 7;

/** `Projects / 2027`. */
export function formatDirectoryPath(directoryPath: string): string {
  return directoryPath.replaceAll('/', ' / ');
}

function countCalendarDays(timestamp: number, now: number): number {
  return dayjs(now).startOf('day').diff(dayjs(timestamp).startOf('day'), 'day');
}

function createFormatters(language: Language) {
  const t = i18n.getFixedT(language);
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const timeFormat = new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit' });
  const weekdayFormat = new Intl.DateTimeFormat(language, { weekday: 'long' });
  const monthDayFormat = new Intl.DateTimeFormat(language, { month: 'short', day: 'numeric' });
  const fullDateFormat = new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: language === 'ko' ? 'numeric' : 'short',
    day: 'numeric',
  });

  function formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  /** `1.2 MB`, in decimal units like the Files app. */
  function formatBytes(sizeBytes: number): string {
    const magnitude = Math.floor(Math.log10(Math.max(sizeBytes, 1)) / 3);
    const unitIndex = Math.min(magnitude, BYTE_UNITS.length - 1);
    return `${formatNumber(sizeBytes / BYTES_PER_UNIT ** unitIndex)} ${BYTE_UNITS[unitIndex]}`;
  }

  /** `9:41 AM`. */
  function formatTime(timestamp: number): string {
    return timeFormat.format(timestamp);
  }

  /** `Jan 2`, with the year when it is not the current one. */
  function formatDate(timestamp: number, now = Date.now()): string {
    const isCurrentYear = dayjs(timestamp).isSame(now, 'year');
    return (isCurrentYear ? monthDayFormat : fullDateFormat).format(timestamp);
  }

  /** `Jan 2, 9:41 AM`. */
  function formatDateTime(timestamp: number, now = Date.now()): string {
    return t('common.dateTime', { date: formatDate(timestamp, now), time: formatTime(timestamp) });
  }

  /** `Today`, `Yesterday`, a weekday within the last week, then the date. */
  function formatDay(timestamp: number, now = Date.now()): string {
    const dayCount = countCalendarDays(timestamp, now);
    if (dayCount === 0) return t('common.today');
    if (dayCount === 1) return t('common.yesterday');
    if (dayCount > 1 && dayCount < DAYS_PER_WEEK) return weekdayFormat.format(timestamp);
    return formatDate(timestamp, now);
  }

  /** The time for today, otherwise as `formatDay`. */
  function formatListDate(timestamp: number, now = Date.now()): string {
    return dayjs(timestamp).isSame(now, 'day') ? formatTime(timestamp) : formatDay(timestamp, now);
  }

  /** `just now`, `5 minutes ago`, `2 hours ago`, then the date. */
  function formatRelativeTime(timestamp: number, now = Date.now()): string {
    const minuteCount = dayjs(now).diff(timestamp, 'minute');
    const hourCount = dayjs(now).diff(timestamp, 'hour');
    if (minuteCount < 1) return t('common.justNow');
    if (hourCount < 1) return t('common.minutesAgo', { count: minuteCount });
    if (hourCount < 24) return t('common.hoursAgo', { count: hourCount });
    return formatDate(timestamp, now);
  }

  return {
    formatNumber,
    formatBytes,
    formatTime,
    formatDate,
    formatDateTime,
    formatDay,
    formatListDate,
    formatRelativeTime,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

// Constructing an Intl formatter is slow on Hermes, so each language's set is built once.
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function getFormatters(language: Language): Formatters {
  formattersByLanguage[language] ??= createFormatters(language);
  return formattersByLanguage[language];
}
