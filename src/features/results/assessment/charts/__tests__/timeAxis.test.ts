import { createTimeAxis } from '../timeAxis';

it('extends to the hundreds around the times', () => {
  expect(createTimeAxis([263, 410, 587]).ticksMs).toEqual([600, 400, 200]);
});

it('keeps a range when all times are equal', () => {
  expect(createTimeAxis([400, 400]).ticksMs).toEqual([500, 450, 400]);
});

it('puts longer times nearer the top', () => {
  const { ticksMs, getY } = createTimeAxis([200, 600]);

  expect(ticksMs.map(getY).map(Math.round)).toEqual([8, 66, 124]);
});
