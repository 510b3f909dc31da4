import { MEDICAL_DISCLAIMER } from '@evenstep/core';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { AppText, Caption, Card, CardHeader, ListRow } from '../../design/index.ts';
import { MenuSection } from '../menu/MenuSection.tsx';
import { StackScreen } from '../navigation/index.ts';
import { SourceRow } from './SourceRow.tsx';
import { SOURCES } from './sources.ts';

export function AboutScreen(): ReactNode {
  return (
    <StackScreen title="About Evenstep">
      <Card>
        <CardHeader Icon={Stethoscope} title="Not medical advice" />
        <AppText>{MEDICAL_DISCLAIMER}</AppText>
      </Card>
      <MenuSection>
        <ListRow
          Icon={ShieldCheck}
          title="Privacy"
          subtitle="How your data is handled"
          onPress={() => router.navigate('/privacy')}
        />
      </MenuSection>
      <MenuSection title="Formulas and sources">
        {SOURCES.map((source) => (
          <SourceRow key={source.title} {...source} />
        ))}
      </MenuSection>
      <Caption align="center">
        Medication names are trademarks of their makers, who have no connection with Evenstep.
      </Caption>
      <Caption align="center">Version {Constants.expoConfig?.version}</Caption>
    </StackScreen>
  );
}
