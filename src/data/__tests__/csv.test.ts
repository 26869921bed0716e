import {
  buildAssessmentSession,
  buildCircuitSession,
  buildDailySession,
  buildDrillSession,
  buildFocusSession,
  buildInvalidAssessmentSession,
  buildPracticeChallengeSession,
} from '@test/builders';

import { formatHistoryCsv } from '../csv';

const startedAt = '2027-01-06T08:30:00+05:45';
const formatRows = (...sessions) => formatHistoryCsv(sessions).split('\r\n').slice(1);

it('writes only the header for an empty history', () => {
  expect(formatHistoryCsv([])).toBe(
    'kind,date,status,scale,index,sustained,response_control,consistency,distractor,tracking,valid,delta,focus_minutes',
  );
});

it('writes the scores, validity and delta of an assessment', () => {
  const session = buildAssessmentSession({
    kind: 'weekly',
    startedAt,
    index: 60,
    sustained: 80,
    responseControl: 70,
    consistency: 60,
    distractor: 50,
    tracking: 40,
    deltaVsPrev: -6,
  });

  expect(formatRows(session)).toEqual([
    'weekly,2027-01-06T08:30:00+05:45,completed,v2,60,80,70,60,50,40,true,-6,',
  ]);
});

it('writes zero scores and no delta for an invalid assessment', () => {
  expect(formatRows(buildInvalidAssessmentSession({ startedAt, index: 0 }))).toEqual([
    'assessment,2027-01-06T08:30:00+05:45,completed,v2,0,0,0,0,0,0,false,,',
  ]);
});

it('labels the earlier scale', () => {
  expect(formatRows(buildAssessmentSession({ scaleVersion: 'v1' }))[0]).toContain(',completed,v1,');
});

it('writes the whole minutes of a focus session', () => {
  const session = buildFocusSession({ startedAt, status: 'ended_early', actualSec: 299 });

  expect(formatRows(session)).toEqual(['focus,2027-01-06T08:30:00+05:45,ended_early,v2,,,,,,,,,4']);
});

it.each([
  ['daily', buildDailySession],
  ['practice_challenge', buildPracticeChallengeSession],
  ['drill', buildDrillSession],
  ['circuit', buildCircuitSession],
])('leaves the result cells of a %s session empty', (kind, buildSession) => {
  expect(formatRows(buildSession({ startedAt }))).toEqual([
    `${kind},2027-01-06T08:30:00+05:45,completed,v2,,,,,,,,,`,
  ]);
});

it('orders rows by instant, not by local time', () => {
  const rows = formatRows(
    buildDrillSession({ startedAt: '2027-01-06T08:00:00-05:00' }),
    buildFocusSession({ startedAt: '2027-01-06T20:00:00+09:00' }),
  );

  expect(rows.map((row) => row.split(',')[0])).toEqual(['focus', 'drill']);
});
