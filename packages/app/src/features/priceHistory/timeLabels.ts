import { format } from 'date-fns/format';
import { range } from 'es-toolkit';

// The crosshair formats its label on the UI thread, where date-fns cannot run. Tests keep these equal to format/dates.

const MONTH_NAMES = range(12).map((month) => format(new Date(2000, month), 'MMM'));
const DAY_PERIODS = [0, 12].map((hour) => format(new Date(2000, 0, 1, hour), 'aaa'));

/** "17 Mar" */
export function formatDayLabel(date: Date): string {
  'worklet';
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
}

/** "14:06" or "2:06 pm" */
export function formatTimeLabel(date: Date, uses24Hours: boolean): string {
  'worklet';
  const hours = date.getHours();
  const minutes = String(date.getMinutes()).padStart(2, '0');
  if (uses24Hours) return `${String(hours).padStart(2, '0')}:${minutes}`;
  return `${hours % 12 || 12}:${minutes} ${DAY_PERIODS[hours < 12 ? 0 : 1]}`;
}
