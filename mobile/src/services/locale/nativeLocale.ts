import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from './DeviceLocale.ts';

export function readNativeLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    measurementSystem: locale.measurementSystem,
    regionCode: locale.regionCode,
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}
