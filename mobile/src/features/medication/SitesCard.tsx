import {
  countDaysBetween,
  formatDate,
  getSiteLastUseDates,
  isSiteRecentlyUsed,
  suggestInjectionSite,
  type InjectionSite,
  type LocalDate,
  type TreatmentHistory,
} from '@evenstep/core';
import { router } from 'expo-router';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { Button, Caption, Card, CardHeader } from '../../design/index.ts';
import type { SiteMarker } from '../doses/BodyFigure.tsx';
import { SiteMap } from '../doses/SiteMap.tsx';
import { useProfile } from '../session/index.ts';

const MAX_DAYS_WITHOUT_YEAR = 180;

function formatLastUse(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  const isRecent = countDaysBetween(date, today) <= MAX_DAYS_WITHOUT_YEAR;
  return formatDate(date, isRecent ? 'monthDay' : 'monthDayYear');
}

export function SitesCard({
  history: { doseLogs, today },
}: {
  history: TreatmentHistory;
}): ReactNode {
  const { enabledSites } = useProfile();
  const lastUseDates = getSiteLastUseDates({ doseLogs, date: today });
  const suggestedSite = suggestInjectionSite({ doseLogs, enabledSites });

  function getMarker(site: InjectionSite): SiteMarker {
    if (!enabledSites.includes(site)) return 'hidden';
    if (site === suggestedSite) return 'selected';
    return isSiteRecentlyUsed({ lastUseDate: lastUseDates[site], date: today })
      ? 'recent'
      : 'available';
  }

  function getCaptions(site: InjectionSite): string[] {
    const lastUseDate = lastUseDates[site];
    const lastUse = lastUseDate ? formatLastUse(lastUseDate, today) : 'Not used';
    if (!enabledSites.includes(site)) return lastUseDate ? ['Turned off', lastUse] : ['Turned off'];
    return site === suggestedSite ? [lastUse, 'Up next'] : [lastUse];
  }

  return (
    <Card>
      <CardHeader
        title="Injection sites"
        Icon={Syringe}
        trailing={
          <Button
            variant="text"
            label="Choose"
            accessibilityLabel="Choose sites"
            onPress={() => router.navigate('/treatment/sites')}
          />
        }
      />
      <Caption>Last use of each site, as in a mirror.</Caption>
      <SiteMap getMarker={getMarker} getCaptions={getCaptions} />
    </Card>
  );
}
