import { format, parseISO } from 'date-fns';

import { HOUR_MS, MINUTE_MS } from './durations';
import {
  type CalendarDate,
  countCalendarDays,
  getCalendarDate,
  getTimeOfDay,
  getUtcOffsetMs,
  isInRepeatedHour,
} from './melbourneTime';

const DAYLIGHT_SAVING_OFFSET_MS = 11 * HOUR_MS;
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function getClockParts(timeMs: number): { digits: string; suffix: string } {
  const [hourText, minuteText] = getTimeOfDay(timeMs).split(':');
  const hour = Number(hourText);
  const meridiem = hour < 12 ? 'am' : 'pm';
  const zoneName = getUtcOffsetMs(timeMs) === DAYLIGHT_SAVING_OFFSET_MS ? 'AEDT' : 'AEST';
  return {
    digits: `${hour % 12 || 12}:${minuteText}`,
    suffix: isInRepeatedHour(timeMs) ? `${meridiem} ${zoneName}` : meridiem,
  };
}

/** "6:12 pm", or "2:30 am AEDT" in the hour that repeats when daylight saving ends. */
export function formatTime(timeMs: number): string {
  const { digits, suffix } = getClockParts(timeMs);
  return `${digits} ${suffix}`;
}

/** "6 pm" for a time on the hour. */
export function formatHour(timeMs: number): string {
  return formatTime(timeMs).replace(':00', '');
}

/** "6:01 – 6:24 pm", or "11:18 am – 12:14 pm" where the suffixes differ. */
export function formatTimeRange(startTimeMs: number, endTimeMs: number): string {
  const start = getClockParts(startTimeMs);
  const isSuffixShared =
    start.suffix === getClockParts(endTimeMs).suffix && endTimeMs - startTimeMs < 12 * HOUR_MS;
  return `${isSuffixShared ? start.digits : formatTime(startTimeMs)} – ${formatTime(endTimeMs)}`;
}

/** "Sat" */
export function formatWeekday(date: CalendarDate): string {
  return format(parseISO(date), 'EEE');
}

/** "Sat 9 Jan 2027" */
export function formatDateWithYear(date: CalendarDate): string {
  return format(parseISO(date), 'EEE d MMM yyyy');
}

/** "Sat 9 Jan", with the year when `today` is given and falls in another year. */
export function formatDate(date: CalendarDate, today: CalendarDate = date): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return isSameYear ? format(parseISO(date), 'EEE d MMM') : formatDateWithYear(date);
}

/** "Today, Sat 9 Jan", "Tomorrow, Sun 10 Jan" or "Mon 11 Jan". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayName = RELATIVE_DAY_NAMES[countCalendarDays(today, date)];
  return dayName ? `${dayName}, ${formatDate(date, today)}` : formatDate(date, today);
}

/** "Sat 9 Jan, 6:12 pm", with the year when `nowMs` is given and falls in another year. */
export function formatDateTime(timeMs: number, nowMs: number = timeMs): string {
  return `${formatDate(getCalendarDate(timeMs), getCalendarDate(nowMs))}, ${formatTime(timeMs)}`;
}

/** "6:12 pm" today, "Sun 12:40 am" within a week of `nowMs`, otherwise the full date and time. */
export function formatTimeWithDay(timeMs: number, nowMs: number): string {
  const date = getCalendarDate(timeMs);
  const dayCount = Math.abs(countCalendarDays(getCalendarDate(nowMs), date));
  if (dayCount === 0) return formatTime(timeMs);
  return dayCount < 7
    ? `${formatWeekday(date)} ${formatTime(timeMs)}`
    : formatDateTime(timeMs, nowMs);
}

/** "37 min", "2 h" or "2 h 37 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
