import {
  calculateStreak,
  findPercentLossDate,
  findWeightBaseline,
  getLocalDate,
  listDailyWeights,
  MILESTONE_KINDS,
  type AccountRecords,
  type Instant,
  type LocalDate,
  type MilestoneKind,
} from '@evenstep/core';
import type { SampleHistory } from './sampleHistory.ts';

function findStreakInstant(records: AccountRecords, weekCount: number): Instant | undefined {
  return records.doseLog.find((log, index) => {
    const streak = calculateStreak({
      schedules: records.doseSchedule,
      doseLogs: records.doseLog.slice(0, index + 1),
      today: getLocalDate(log.takenAt, log.utcOffsetMinutes),
    });
    return streak >= weekCount;
  })?.takenAt;
}

function toInstant(date: LocalDate | null | undefined): Instant | undefined {
  return date ? `${date}T00:00:00.000Z` : undefined;
}

/** Adds every milestone that the records have earned, as shown. Dose logs must be in time order. */
export function addShownMilestones(history: SampleHistory): void {
  const { records } = history;
  const [profile] = records.profile;
  const weightEntries = listDailyWeights(records.weightEntry);
  const baseline = profile && findWeightBaseline({ profile, weightEntries });
  const goalEntry = weightEntries.find((entry) => entry.weightKg <= (profile?.goalWeightKg ?? 0));
  const findLossInstant = (percent: number): Instant | undefined =>
    toInstant(baseline && findPercentLossDate({ baseline, weightEntries, percent }));

  const instants: Record<MilestoneKind, Instant | undefined> = {
    first_dose: records.doseLog[0]?.takenAt,
    streak_4: findStreakInstant(records, 4),
    streak_12: findStreakInstant(records, 12),
    loss_5pct: findLossInstant(5),
    loss_10pct: findLossInstant(10),
    goal_reached: toInstant(goalEntry?.date),
    first_workout: toInstant(records.setLog[0]?.sessionDate),
  };
  for (const kind of MILESTONE_KINDS) {
    const achievedAt = instants[kind];
    if (achievedAt) history.addRecord('milestone', { kind, achievedAt, shown: true });
  }
}
