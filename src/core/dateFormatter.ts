import { toTimestamp } from './dates';

/** A Date in the device's time zone, a stored timestamp, or a dateKey. */
type DateValue = Date | string;

export interface DateFormatter {
  /** `9:12 AM` */
  formatTime: (value: DateValue) => string;
  /** `Jan 6` */
  formatShortDate: (value: DateValue) => string;
  /** `Jan 6, 2027` */
  formatDateWithYear: (value: DateValue) => string;
  /** `Wednesday, January 6` */
  formatLongDate: (value: DateValue) => string;
  /** `Jan 6, 2027, 9:12 AM` */
  formatDateTime: (value: DateValue) => string;
}

const DATE_KEY_LENGTH = 'YYYY-MM-DD'.length;
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/**
 * Returns a Date whose UTC fields equal the wall-clock fields of `value`. A stored timestamp thus
 * keeps the time of the zone where it was recorded, and formatters survive a time-zone change.
 */
function toWallClockDate(value: DateValue): Date {
  const text = typeof value === 'string' ? value : toTimestamp(value);
  return new Date(text.length === DATE_KEY_LENGTH ? text : `${text.slice(0, WALL_CLOCK_LENGTH)}Z`);
}

/** With `uses24HourClock` null, times use the default clock of `locale`. */
export function createDateFormatter(
  locale: string,
  uses24HourClock: boolean | null,
): DateFormatter {
  function createFormat(options: Intl.DateTimeFormatOptions): (value: DateValue) => string {
    const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return (value) => format.format(toWallClockDate(value));
  }

  const time: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
  if (uses24HourClock !== null) {
    time.hourCycle = uses24HourClock ? 'h23' : 'h12';
  }
  const shortDate: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric' };

  return {
    formatTime: createFormat(time),
    formatShortDate: createFormat(shortDate),
    formatDateWithYear: createFormat({ ...shortDate, year: 'numeric' }),
    formatLongDate: createFormat({ weekday: 'long', month: 'long', day: 'numeric' }),
    formatDateTime: createFormat({ ...shortDate, year: 'numeric', ...time }),
  };
}
