import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Syringe from 'lucide-react-native/icons/syringe';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import {
  AppText,
  Banner,
  Button,
  Card,
  Column,
  DividedList,
  GradientScreen,
  ListRow,
  SPACING,
} from '../../design/index.ts';
import { Logo } from '../../design/Logo.tsx';
import { AppleSignInButton } from '../appleSignIn/AppleSignInButton.tsx';
import { LightStatusBar } from '../navigation/index.ts';
import { useAuth } from '../session/index.ts';

export function WelcomeScreen(): ReactNode {
  const hasExpired = useAuth((state) => state.status === 'expired');
  const header = (
    <Column
      align="center"
      style={{ paddingTop: SPACING.xl + SPACING.md, paddingBottom: SPACING.md }}
    >
      <Logo size={72} />
      <AppText role="heading" variant="display" color="onHeader">
        Evenstep
      </AppText>
      <AppText color="onHeader" align="center">
        Your GLP-1 treatment, one step at a time.
      </AppText>
    </Column>
  );

  return (
    <GradientScreen header={header}>
      <LightStatusBar />
      {hasExpired && (
        <Banner
          tone="warning"
          message="You were signed out. Your records are still on this phone; sign in to see and sync them."
        />
      )}
      <Card>
        <DividedList>
          <ListRow
            Icon={Syringe}
            title="Log a dose in one tap"
            subtitle="The amount and the next site are filled in."
          />
          <ListRow
            Icon={TrendingUp}
            title="See how each dose went"
            subtitle="Weight and side effects at every level."
          />
          <ListRow
            Icon={FileText}
            title="Bring one clear page"
            subtitle="A summary for your prescriber, with Pro."
          />
        </DividedList>
      </Card>
      <Column justify="flex-end" style={{ flexGrow: 1 }}>
        <Button
          label="Continue with email"
          Icon={Mail}
          onPress={() => router.navigate('/sign-in')}
        />
        <AppleSignInButton />
        <Button
          variant="text"
          label="How your data is handled"
          onPress={() => router.navigate('/privacy')}
        />
      </Column>
    </GradientScreen>
  );
}
