import {
  countDaysBetween,
  formatCount,
  formatRelativeDays,
  getSiteLastUseDates,
  isSiteRecentlyUsed,
  type DoseLog,
  type InjectionSite,
  type LocalDate,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { Banner, Field } from '../../design/index.ts';
import { useToday } from '../time/index.ts';
import type { SiteMarker } from './BodyFigure.tsx';
import { SiteMap } from './SiteMap.tsx';

interface SiteFieldProps {
  /** The date of the log that is being entered. */
  date: LocalDate;
  otherLogs: DoseLog[];
  suggestedSite: InjectionSite | null;
  value: InjectionSite | null;
  onChange: (site: InjectionSite) => void;
}

export function SiteField({
  date,
  otherLogs,
  suggestedSite,
  value,
  onChange,
}: SiteFieldProps): ReactNode {
  const today = useToday();
  const lastUseDates = getSiteLastUseDates({ doseLogs: otherLogs, date });
  const isRecent = (site: InjectionSite): boolean =>
    isSiteRecentlyUsed({ lastUseDate: lastUseDates[site], date });

  function formatLastUse(site: InjectionSite): string {
    const lastUseDate = lastUseDates[site];
    if (!lastUseDate) return 'Not used';
    if (date === today) return formatRelativeDays(lastUseDate, today);
    return lastUseDate === date
      ? 'that day'
      : `${formatCount(countDaysBetween(lastUseDate, date), 'day')} before`;
  }

  function getMarker(site: InjectionSite): SiteMarker {
    if (site === value) return 'selected';
    return isRecent(site) ? 'recent' : 'available';
  }

  return (
    <Field label="Injection site, as in a mirror">
      <SiteMap
        getMarker={getMarker}
        getCaptions={(site) =>
          site === suggestedSite ? ['Suggested', formatLastUse(site)] : [formatLastUse(site)]
        }
        onSelect={onChange}
      />
      {value && isRecent(value) && (
        <Banner
          tone="warning"
          message={`You used this spot ${formatLastUse(value)}. Rotating spots can reduce skin reactions.`}
        />
      )}
    </Field>
  );
}
