import {
  buildAssessmentSession,
  buildDrillSession,
  buildInvalidAssessmentSession,
  NOW,
} from '@test/builders';

import {
  findComparedAssessment,
  findLatestValidAssessment,
  getDeltaLabel,
  isFamiliarityGain,
} from '../comparison';

it.each([
  [-5, 'down'],
  [-4, 'about_same'],
  [0, 'about_same'],
  [4, 'about_same'],
  [5, 'up'],
])('labels a delta of %i as %s', (delta, expected) => {
  expect(getDeltaLabel(delta)).toBe(expected);
});

it.each([
  [5, 0, false],
  [5, 1, true],
  [5, 3, true],
  [5, 4, false],
  [4, 1, false],
  [-8, 1, false],
])(
  'for a delta of %i at comparableIndex %i, familiarity is %s',
  (delta, comparableIndex, expected) => {
    expect(isFamiliarityGain(delta, comparableIndex)).toBe(expected);
  },
);

describe('findLatestValidAssessment', () => {
  const older = buildAssessmentSession({ daysAgo: 16 });
  const latest = buildAssessmentSession({ daysAgo: 8, kind: 'weekly' });
  const futureDated = buildAssessmentSession({ daysAgo: -300 });

  it('skips invalid assessments and other kinds', () => {
    const sessions = [older, latest, buildInvalidAssessmentSession(), buildDrillSession()];

    expect(findLatestValidAssessment(sessions, NOW)).toBe(latest);
  });

  it('prefers a past assessment to one dated after now', () => {
    expect(findLatestValidAssessment([latest, futureDated], NOW)).toBe(latest);
  });

  it('returns an assessment dated after now when no other exists', () => {
    expect(findLatestValidAssessment([futureDated], NOW)).toBe(futureDated);
  });
});

describe('findComparedAssessment', () => {
  const previous = buildAssessmentSession({ daysAgo: 9, index: 64 });
  const current = buildAssessmentSession({ index: 72, deltaVsPrev: 8 });

  it('returns the preceding valid assessment', () => {
    const sessions = [previous, buildInvalidAssessmentSession({ daysAgo: 1 }), current];

    expect(findComparedAssessment(sessions, current)).toBe(previous);
  });

  it('returns undefined for the first assessment', () => {
    expect(findComparedAssessment([previous, current], previous)).toBeUndefined();
  });

  it('returns undefined when the preceding assessment does not match the stored delta', () => {
    const restored = buildAssessmentSession({ daysAgo: 4, index: 50 });

    expect(findComparedAssessment([previous, restored, current], current)).toBeUndefined();
  });
});
