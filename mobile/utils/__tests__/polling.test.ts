import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { startPolling } from '../polling';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

/** Polls every 3 s, with the first `errorCount` polls failing. */
function recordPolls(errorCount = 0) {
  const pollSeconds: number[] = [];
  const stopPolling = startPolling(async () => {
    pollSeconds.push(Date.now() / 1_000);
    return { isError: pollSeconds.length <= errorCount };
  }, 3_000);
  return { pollSeconds, stopPolling };
}

it('polls at once and then at each interval', async () => {
  const { pollSeconds } = recordPolls();

  await vi.advanceTimersByTimeAsync(7_000);

  expect(pollSeconds).toEqual([0, 3, 6]);
});

it('doubles the delay after each error, up to 10 intervals', async () => {
  const { pollSeconds } = recordPolls(Infinity);

  await vi.advanceTimersByTimeAsync(102_000);

  expect(pollSeconds).toEqual([0, 6, 18, 42, 72, 102]);
});

it('returns to the interval after a success', async () => {
  const { pollSeconds } = recordPolls(2);

  await vi.advanceTimersByTimeAsync(24_000);

  expect(pollSeconds).toEqual([0, 6, 18, 21, 24]);
});

it('schedules no poll when it is stopped during a request', async () => {
  const { pollSeconds, stopPolling } = recordPolls();

  stopPolling();
  await vi.advanceTimersByTimeAsync(10_000);

  expect(pollSeconds).toEqual([0]);
});
