import { formatCount, formatShortDate, type PlanDay, type PlanProgress } from '@evenstep/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import {
  AppText,
  Column,
  DividedList,
  IconButton,
  ListRow,
  RADIUS,
  Row,
  useColors,
} from '../../design/index.ts';
import { useToday } from '../time/index.ts';
import { openWorkout } from './workoutRoutes.ts';

interface PlanDayRowProps {
  planDay: PlanDay;
  week: number;
  isNext: boolean;
}

function PlanDayRow({ planDay, week, isNext }: PlanDayRowProps): ReactNode {
  const colors = useColors();
  const today = useToday();
  const sessionDate = planDay.sessionDates[week - 1];
  const isReached = week <= planDay.sessionDates.length + 1;
  const detail = sessionDate
    ? `Done ${formatShortDate(sessionDate, today)}`
    : formatCount(planDay.exercises.length, 'exercise');
  return (
    <ListRow
      title={planDay.title}
      subtitle={`Day ${planDay.day} · ${detail}`}
      value={isNext ? 'Next' : null}
      trailing={sessionDate ? <CircleCheck size={20} color={colors.primary} /> : null}
      onPress={isReached ? () => openWorkout({ ...planDay, sessionDate }) : undefined}
    />
  );
}

export function PlanWeeks({ progress }: { progress: PlanProgress }): ReactNode {
  const { plan, days, currentWeek, nextDay } = progress;
  const colors = useColors();
  const [week, setWeek] = useState(currentWeek);
  return (
    <Column gap="xs">
      <Row
        justify="space-between"
        style={{ backgroundColor: colors.background, borderRadius: RADIUS.banner }}
      >
        <IconButton
          label="Previous week"
          Icon={ChevronLeft}
          isDisabled={week === 1}
          onPress={() => setWeek(week - 1)}
        />
        <AppText variant="bodyStrong" align="center" aria-live="polite" style={{ flex: 1 }}>
          Week {week} of {plan.weeks}
        </AppText>
        <IconButton
          label="Next week"
          Icon={ChevronRight}
          isDisabled={week === plan.weeks}
          onPress={() => setWeek(week + 1)}
        />
      </Row>
      <DividedList>
        {days.map((planDay) => (
          <PlanDayRow
            key={planDay.day}
            planDay={planDay}
            week={week}
            isNext={week === currentWeek && planDay === nextDay}
          />
        ))}
      </DividedList>
    </Column>
  );
}
