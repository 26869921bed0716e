import { createDateFormatter } from '@/core/dateFormatter';
import { buildDrillSession, NOW } from '@test/builders';

import { createHistoryItems, formatDayTitle, getItemKey } from '../historyItems';

/** `startTimes` maps each session id to its `startedAt`, oldest first. */
function createItems(startTimes) {
  return createHistoryItems(
    Object.entries(startTimes).map(([id, startedAt]) => buildDrillSession({ id, startedAt })),
  );
}

describe('createHistoryItems', () => {
  it('lists days and their sessions newest first', () => {
    const items = createItems({
      first: '2027-01-08T09:00:00Z',
      second: '2027-01-09T08:00:00Z',
      third: '2027-01-09T09:00:00Z',
    });

    expect(items.map(getItemKey)).toEqual([
      'day:2027-01-09',
      'third',
      'second',
      'day:2027-01-08',
      'first',
    ]);
  });

  it('gives each recorded date one group after travel across the date line', () => {
    const items = createItems({
      auckland: '2027-01-09T08:00:00+13:00',
      honolulu: '2027-01-08T20:00:00-10:00',
      nextMorning: '2027-01-09T08:00:00-10:00',
    });

    expect(items.map(getItemKey)).toEqual([
      'day:2027-01-09',
      'nextMorning',
      'auckland',
      'day:2027-01-08',
      'honolulu',
    ]);
  });

  it('marks the first and last row of a group', () => {
    const items = createItems({ first: '2027-01-09T08:00:00Z', second: '2027-01-09T09:00:00Z' });

    expect(items.slice(1)).toMatchObject([
      { isFirstOfGroup: true, isLastOfGroup: false },
      { isFirstOfGroup: false, isLastOfGroup: true },
    ]);
  });
});

it.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-06', 'Wednesday, January 6'],
  ['2026-12-31', 'Dec 31, 2026'],
])('titles %s as "%s"', (dateKey, expected) => {
  expect(formatDayTitle(dateKey, NOW, createDateFormatter('en-US', null))).toBe(expected);
});
