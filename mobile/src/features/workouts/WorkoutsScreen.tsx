import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { Banner, Card, EmptyState, ListRow, SPACING } from '../../design/index.ts';
import { TabScreen } from '../navigation/index.ts';
import { useQuery } from '../session/index.ts';
import { GeneratePlanCard, RoutinesCard } from './NewPlanCards.tsx';
import { NextWorkoutCard } from './NextWorkoutCard.tsx';
import { PlanCard } from './PlanCard.tsx';
import { PlanCompleteCard } from './PlanCompleteCard.tsx';
import { isSamePlanDay, workoutDraftsSetting } from './useWorkoutDrafts.ts';
import { latestWorkoutDateQuery, planProgressQuery } from './workoutQueries.ts';
import { openWorkout } from './workoutRoutes.ts';

export function WorkoutsScreen(): ReactNode {
  const progress = useQuery(planProgressQuery);
  const latestDate = useQuery(latestWorkoutDateQuery);
  const drafts = useQuery(workoutDraftsSetting);
  const otherDrafts = drafts.filter((draft) => !isSamePlanDay(draft, progress?.nextDay));

  // The key resets the scroll position, so that a new plan's first workout is in view.
  return (
    <TabScreen key={progress?.plan.id} title="Workouts">
      {otherDrafts.map((draft) => (
        <Banner
          key={`${draft.planId}:${draft.day}`}
          tone="info"
          message={`${draft.title} isn’t finished. Your sets are saved.`}
          action={{ label: `Continue ${draft.title}`, onPress: () => openWorkout(draft) }}
        />
      ))}
      {!progress && (
        <EmptyState
          Icon={Dumbbell}
          title="Keep your muscle"
          message="A few short workouts a week help you stay strong. Choose a plan to begin."
        />
      )}
      {progress?.nextDay && (
        <NextWorkoutCard
          planDay={progress.nextDay}
          week={progress.currentWeek}
          latestDate={latestDate}
          hasDraft={otherDrafts.length < drafts.length}
        />
      )}
      {progress && !progress.nextDay && <PlanCompleteCard progress={progress} />}
      {progress && <PlanCard progress={progress} />}
      {latestDate && (
        <Card style={{ paddingVertical: SPACING.sm }}>
          <ListRow
            Icon={ListChecks}
            title="Past workouts"
            onPress={() => router.navigate('/workout/history')}
          />
        </Card>
      )}
      <RoutinesCard />
      <GeneratePlanCard />
    </TabScreen>
  );
}
