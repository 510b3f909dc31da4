import {
  countDaysBetween,
  fromEpochDay,
  getLocalEpochDay,
  toEpochDay,
  type LocalDate,
} from '../dates/index.ts';
import { INJECTION_SITES, type DoseLog, type InjectionSite } from '../records/index.ts';

const SITE_WARNING_DAYS = 7;

export type SiteLastUseDates = Partial<Record<InjectionSite, LocalDate>>;

/** Returns the least recently used enabled site; null only when no site is enabled. */
export function suggestInjectionSite(input: {
  doseLogs: readonly Pick<DoseLog, 'takenAt' | 'site'>[];
  enabledSites: readonly InjectionSite[];
}): InjectionSite | null {
  const lastUseMs = new Map<InjectionSite, number>();
  const getLastUseMs = (site: InjectionSite): number => lastUseMs.get(site) ?? 0;
  for (const { site, takenAt } of input.doseLogs) {
    if (site) lastUseMs.set(site, Math.max(getLastUseMs(site), Date.parse(takenAt)));
  }
  const sites = INJECTION_SITES.filter((site) => input.enabledSites.includes(site));
  const earliestMs = Math.min(...sites.map(getLastUseMs));
  return sites.find((site) => getLastUseMs(site) === earliestMs) ?? null;
}

/** Returns each site's latest use on or before `date`. Omit a log that is being edited. */
export function getSiteLastUseDates(input: {
  doseLogs: readonly Pick<DoseLog, 'takenAt' | 'utcOffsetMinutes' | 'site'>[];
  date: LocalDate;
}): SiteLastUseDates {
  const lastDay = toEpochDay(input.date);
  const lastUseDays = new Map<InjectionSite, number>();
  for (const { site, takenAt, utcOffsetMinutes } of input.doseLogs) {
    if (!site) continue;
    const day = getLocalEpochDay(takenAt, utcOffsetMinutes);
    if (day <= lastDay) lastUseDays.set(site, Math.max(lastUseDays.get(site) ?? day, day));
  }
  return Object.fromEntries([...lastUseDays].map(([site, day]) => [site, fromEpochDay(day)]));
}

/** Returns whether `lastUseDate` is 0 to 7 days before a log dated `date`. */
export function isSiteRecentlyUsed(input: {
  lastUseDate: LocalDate | undefined;
  date: LocalDate;
}): boolean {
  if (input.lastUseDate === undefined) return false;
  const dayCount = countDaysBetween(input.lastUseDate, input.date);
  return dayCount >= 0 && dayCount <= SITE_WARNING_DAYS;
}
