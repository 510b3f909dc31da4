import type { DailyMetrics, DateRange, HrvMethod } from '@evenstep/core';

export type HealthAccess = 'granted' | 'denied' | 'updateRequired' | 'unavailable';

export interface HealthReading {
  access: HealthAccess;
  dailyMetrics: DailyMetrics;
  /** The failures of single types. `dailyMetrics` still has the other types. */
  errors: unknown[];
}

export interface HealthStore {
  /** The name that users know: "Apple Health" or "Health Connect". */
  name: string;
  hrvMethod: HrvMethod;
  /** Tells the user how to grant access when the system prompt no longer appears. */
  accessInstructions: string;
  /** Shows the system prompt, if there is one. Only the next reading reveals the result. */
  requestAccess(): Promise<void>;
  /** Rejects when queries fail and none returns data, because a failure is not a denial. */
  readDailyMetrics(range: DateRange): Promise<HealthReading>;
  /** Opens the screen on which the user grants access, or installs the store. */
  openSettings(): Promise<void>;
}
