import { createDateFormatter } from '../dateFormatter';

const TIMESTAMP = '2027-01-06T21:05:00-05:00';

/** ICU versions differ in the space that precedes AM and PM. */
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

describe('formatTime', () => {
  it.each([
    ['en-US', null, '9:05 PM'],
    ['en-US', true, '21:05'],
    ['en-GB', null, '21:05'],
    ['en-GB', false, '9:05 pm'],
  ])('in %s with uses24HourClock %s gives %s', (locale, uses24HourClock, expected) => {
    const { formatTime } = createDateFormatter(locale, uses24HourClock);

    expect(normalizeSpaces(formatTime(TIMESTAMP))).toBe(expected);
  });

  it.each([
    [true, '00:05'],
    [false, '12:05 AM'],
  ])(
    'with uses24HourClock %s writes the hour after midnight as %s',
    (uses24HourClock, expected) => {
      const { formatTime } = createDateFormatter('en-US', uses24HourClock);

      expect(normalizeSpaces(formatTime('2027-01-06T00:05:00Z'))).toBe(expected);
    },
  );

  it('keeps the wall-clock time of the zone in which a timestamp was recorded', () => {
    expect(createDateFormatter('en-US', true).formatTime('2027-01-06T23:30:00+13:00')).toBe(
      '23:30',
    );
  });

  it('reads a Date in the time zone of the device', () => {
    expect(createDateFormatter('en-US', true).formatTime(new Date(2027, 0, 6, 14, 30))).toBe(
      '14:30',
    );
  });
});

it.each([
  ['formatShortDate', 'en-US', 'Jan 6'],
  ['formatShortDate', 'en-GB', '6 Jan'],
  ['formatDateWithYear', 'en-US', 'Jan 6, 2027'],
  ['formatLongDate', 'en-US', 'Wednesday, January 6'],
  ['formatLongDate', 'de-DE', 'Mittwoch, 6. Januar'],
  ['formatDateTime', 'en-US', 'Jan 6, 2027, 9:05 PM'],
])('%s in %s gives %s', (methodName, locale, expected) => {
  expect(normalizeSpaces(createDateFormatter(locale, null)[methodName](TIMESTAMP))).toBe(expected);
});

it('formats a dateKey as the date that it names', () => {
  expect(createDateFormatter('en-US', null).formatShortDate('2027-01-01')).toBe('Jan 1');
});
