import {
  INJECTION_SITE_LABELS,
  INJECTION_SITES,
  profileSchema,
  type InjectionSite,
} from '@evenstep/core';
import { useState, type ReactNode } from 'react';
import { AppText, Banner, Card, DividedList, SPACING, SwitchRow } from '../../design/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { useProfile, useUpdateProfile } from '../session/index.ts';

export function SitesScreen(): ReactNode {
  const { enabledSites } = useProfile();
  const updateProfile = useUpdateProfile();
  const [errorMessage, setErrorMessage] = useState<string>();

  function setSiteEnabled(changedSite: InjectionSite, isEnabled: boolean): void {
    const result = profileSchema.shape.enabledSites.safeParse(
      INJECTION_SITES.filter((site) =>
        site === changedSite ? isEnabled : enabledSites.includes(site),
      ),
    );
    setErrorMessage(result.error?.issues[0]?.message);
    if (result.success) updateProfile({ enabledSites: result.data });
  }

  return (
    <StackScreen title="Sites you use">
      <AppText color="mutedText">Evenstep suggests only the sites that are turned on.</AppText>
      <Card style={{ paddingVertical: SPACING.sm }}>
        <DividedList>
          {INJECTION_SITES.map((site) => (
            <SwitchRow
              key={site}
              title={INJECTION_SITE_LABELS[site]}
              value={enabledSites.includes(site)}
              onChange={(isEnabled) => setSiteEnabled(site, isEnabled)}
            />
          ))}
        </DividedList>
      </Card>
      <Banner tone="warning" message={errorMessage} />
    </StackScreen>
  );
}
