import { calculateRetryDelayMs } from '../retry.ts';

it('doubles the delay with each attempt', () => {
  expect([1, 2, 3].map((attemptCount) => calculateRetryDelayMs(attemptCount, 1))).toEqual([
    2000, 4000, 8000,
  ]);
});

it('shortens the delay by at most half for jitter', () => {
  expect(calculateRetryDelayMs(3, 0)).toBe(4000);
});

it('limits the delay to 5 minutes', () => {
  expect(calculateRetryDelayMs(5000, 1)).toBe(300_000);
});
