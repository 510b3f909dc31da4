import { sort } from 'd3-array';
import { MS_PER_MINUTE } from '../dates/index.ts';

// A shorter time awake does not end the night, so sleep before midnight counts for the wake date.
const MAX_AWAKE_GAP_MS = 180 * MS_PER_MINUTE;
const MAX_INTERVAL_MS = 20 * 60 * MS_PER_MINUTE;

/** Time asleep. Intervals from different stages and devices can overlap. */
export interface SleepInterval {
  startTime: Date;
  endTime: Date;
}

interface SleepSession {
  wakeTime: Date;
  asleepMinutes: number;
}

function hasPlausibleDuration({ startTime, endTime }: SleepInterval): boolean {
  const durationMs = endTime.getTime() - startTime.getTime();
  return durationMs > 0 && durationMs <= MAX_INTERVAL_MS;
}

/** Groups the union of `intervals` into nights and naps. */
export function listSleepSessions(intervals: readonly SleepInterval[]): SleepSession[] {
  const sessions: SleepSession[] = [];
  const sortedIntervals = sort(
    intervals.filter(hasPlausibleDuration),
    ({ startTime }) => startTime,
  );
  for (const { startTime, endTime } of sortedIntervals) {
    let session = sessions.at(-1);
    if (!session || startTime.getTime() - session.wakeTime.getTime() > MAX_AWAKE_GAP_MS) {
      session = { wakeTime: startTime, asleepMinutes: 0 };
      sessions.push(session);
    }

    const addedMs = endTime.getTime() - Math.max(startTime.getTime(), session.wakeTime.getTime());
    if (addedMs <= 0) continue;
    session.asleepMinutes += addedMs / MS_PER_MINUTE;
    session.wakeTime = endTime;
  }
  return sessions;
}
