import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GradientScreen, Row } from '../../design/index.ts';
import { SyncProblemBanner } from '../account/SyncProblemBanner.tsx';
import { DoseCard } from '../doses/DoseCard.tsx';
import { nextDoseQuery } from '../doses/doseQueries.ts';
import { FoodTodayCard } from '../food/FoodTodayCard.tsx';
import { HealthCard } from '../health/HealthCard.tsx';
import { LightStatusBar } from '../navigation/index.ts';
import { ReminderPermissionBanner } from '../reminders/ReminderPermissionBanner.tsx';
import { useQuery } from '../session/index.ts';
import { SymptomTodayCard } from '../symptoms/SymptomTodayCard.tsx';
import { useToday } from '../time/index.ts';
import { WeightTodayCard } from '../weight/WeightTodayCard.tsx';
import { WorkoutTodayCard } from '../workouts/WorkoutTodayCard.tsx';
import { TodayHeader } from './TodayHeader.tsx';

const MIN_HALF_CARD_WIDTH = 150;

/** Takes the other cards as children, so that logging a dose does not render them again. */
function DoseSection({ children }: PropsWithChildren): ReactNode {
  const nextDose = useQuery(nextDoseQuery, useToday());
  return (
    <GradientScreen hasTabBar header={<TodayHeader streak={nextDose.streak} />}>
      <DoseCard nextDose={nextDose} />
      {children}
    </GradientScreen>
  );
}

export function TodayScreen(): ReactNode {
  const { fontScale } = useWindowDimensions();
  const halfCardStyle = [styles.halfCard, { flexBasis: MIN_HALF_CARD_WIDTH * fontScale }];
  return (
    <DoseSection>
      <LightStatusBar />
      <SyncProblemBanner />
      <ReminderPermissionBanner />
      <FoodTodayCard />
      <Row wrap gap="md" align="stretch">
        <View style={halfCardStyle}>
          <WeightTodayCard />
        </View>
        <View style={halfCardStyle}>
          <WorkoutTodayCard />
        </View>
      </Row>
      <SymptomTodayCard />
      <HealthCard />
    </DoseSection>
  );
}

const styles = StyleSheet.create({ halfCard: { flexGrow: 1, flexShrink: 1 } });
