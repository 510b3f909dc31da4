import type { DecimalSeparator } from '@evenstep/core';

export interface DeviceLocale {
  decimalSeparator: DecimalSeparator;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  uses24HourClock: boolean;
}
