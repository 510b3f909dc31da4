import type { LocalDate } from '../../dates/index.ts';
import {
  findPercentLossDate,
  summarizeWeightProgress,
  type DatedWeight,
  type WeightBaseline,
  type WeightLoss,
} from '../../weight/index.ts';
import type { ReportRecords } from './reportRecords.ts';

export interface WeightSection {
  heightCm: number | null;
  baseline: WeightBaseline | null;
  /** From the baseline to the last of `entries`. */
  loss: WeightLoss | null;
  fivePercentDate: LocalDate | null;
  /** The daily weights inside the range, oldest first. */
  entries: DatedWeight[];
}

export function buildWeightSection(
  { profile, weightEntry: weightEntries }: ReportRecords,
  entries: DatedWeight[],
): WeightSection {
  const { baseline, loss } = summarizeWeightProgress({ profile, weightEntries });
  return {
    heightCm: profile.heightCm,
    baseline,
    loss: entries.length > 0 ? loss : null,
    fivePercentDate: baseline && findPercentLossDate({ baseline, weightEntries, percent: 5 }),
    entries,
  };
}
