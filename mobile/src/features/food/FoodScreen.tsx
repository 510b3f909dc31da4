import { calculateRemainingProtein, formatNumber, type LocalDate } from '@evenstep/core';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Card,
  CardHeader,
  DividedList,
  EmptyState,
  Row,
  Statistic,
} from '../../design/index.ts';
import { TabScreen } from '../navigation/index.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { DaySelector } from './DaySelector.tsx';
import { foodDayQuery, nutritionTargetsQuery } from './foodQueries.ts';
import { openMealRoute } from './mealRoutes.ts';
import { MealRow } from './MealRow.tsx';
import { usePhotoCleanup } from './photos/usePhotoCleanup.ts';
import { TargetProgress } from './TargetProgress.tsx';

export function FoodScreen(): ReactNode {
  const today = useToday();
  // Null follows today across midnight.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const date = pastDate ?? today;
  const { meals, totals } = useQuery(foodDayQuery, date);
  const targets = useQuery(nutritionTargetsQuery, today);
  usePhotoCleanup();

  return (
    <TabScreen
      title="Food"
      footer={
        <Button
          label="Add food"
          Icon={Plus}
          onPress={() => openMealRoute('/meal/add', pastDate ? { date: pastDate } : {})}
        />
      }
    >
      <DaySelector
        date={date}
        onChange={(nextDate) => setPastDate(nextDate < today ? nextDate : null)}
      />
      <Card>
        <TargetProgress totals={totals} targets={targets} />
        <Row wrap>
          {date === today && targets.proteinG !== null && (
            <Statistic
              label="Protein to go"
              value={`${formatNumber(calculateRemainingProtein(totals, targets.proteinG))} g`}
            />
          )}
          <Statistic label="Carbs" value={`${formatNumber(totals.carbsG)} g`} />
          <Statistic label="Fat" value={`${formatNumber(totals.fatG)} g`} />
        </Row>
      </Card>
      <Card>
        {meals.length === 0 ? (
          <EmptyState
            Icon={Utensils}
            title="No meals logged"
            message="Add what you ate. Snacks and shakes count too."
          />
        ) : (
          <>
            <CardHeader title="Meals" Icon={Utensils} />
            <DividedList>
              {meals.map((meal) => (
                <MealRow key={meal.id} meal={meal} />
              ))}
            </DividedList>
          </>
        )}
      </Card>
    </TabScreen>
  );
}
