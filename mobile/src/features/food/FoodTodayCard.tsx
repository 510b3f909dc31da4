import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { Banner, Button, Caption, Card, CardHeader } from '../../design/index.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { foodTodayQuery } from './foodQueries.ts';
import { openMealRoute } from './mealRoutes.ts';
import { usePendingPhotoRedirect } from './photos/usePendingPhotoRedirect.ts';
import { TargetProgress } from './TargetProgress.tsx';

const LOW_INTAKE_MESSAGE =
  'Low intake: you logged under 60% of your protein target 3 days in a row. If eating is hard, tell your prescriber.';

export function FoodTodayCard(): ReactNode {
  const { totals, targets, hasMeals, hasLowIntake } = useQuery(foodTodayQuery, useToday());
  usePendingPhotoRedirect();

  return (
    <Card>
      <CardHeader
        title="Food today"
        Icon={Utensils}
        trailing={
          <Button
            variant="text"
            label="Add"
            accessibilityLabel="Add food"
            onPress={() => openMealRoute('/meal/add')}
          />
        }
      />
      {!hasMeals && <Caption>Add your first meal of the day.</Caption>}
      <TargetProgress totals={totals} targets={targets} />
      {hasLowIntake && <Banner tone="warning" message={LOW_INTAKE_MESSAGE} />}
    </Card>
  );
}
