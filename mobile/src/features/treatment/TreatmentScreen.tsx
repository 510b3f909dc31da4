import {
  findOpenPause,
  formatShortDate,
  listTreatmentChanges,
  type TreatmentHistory,
} from '@evenstep/core';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import {
  AppText,
  Caption,
  Card,
  Column,
  DividedList,
  ListRow,
  SPACING,
} from '../../design/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { useTreatmentHistory } from './useTreatmentHistory.ts';

function TreatmentActions({ history }: { history: TreatmentHistory }): ReactNode {
  const openPause = findOpenPause(history);
  return (
    <Card style={{ paddingVertical: SPACING.sm }}>
      <DividedList>
        {openPause && (
          <ListRow
            Icon={Play}
            title="Resume"
            subtitle={`Paused from ${formatShortDate(openPause.startDate, history.today)}`}
            onPress={() => router.navigate('/treatment/resume')}
          />
        )}
        {!openPause && (
          <ListRow
            Icon={Pause}
            title="Pause"
            subtitle="No doses are due until you resume"
            onPress={() => router.navigate('/treatment/pause')}
          />
        )}
        <ListRow
          Icon={ArrowLeftRight}
          title="Switch medication"
          subtitle="Your history stays in one place"
          onPress={() => router.navigate('/treatment/medication')}
        />
        <ListRow
          Icon={CalendarDays}
          title="Change schedule"
          subtitle="Another day, or how often"
          onPress={() => router.navigate('/treatment/schedule')}
        />
        <ListRow
          Icon={CalendarPlus}
          title="I started earlier"
          subtitle="Earlier doses and start weight"
          onPress={() => router.navigate('/started-earlier')}
        />
      </DividedList>
    </Card>
  );
}

export function TreatmentScreen(): ReactNode {
  const history = useTreatmentHistory();
  return (
    <StackScreen title="Your treatment">
      <TreatmentActions history={history} />
      <Card style={{ paddingBottom: SPACING.sm, gap: SPACING.xs }}>
        <Column gap="none">
          <AppText role="heading" variant="heading">
            Treatment history
          </AppText>
          <Caption>Open an entry to correct or remove it.</Caption>
        </Column>
        <DividedList>
          {listTreatmentChanges(history).map(({ kind, id, date, title, detail }) => (
            <ListRow
              key={`${kind}:${id}`}
              title={title}
              subtitle={detail}
              value={formatShortDate(date, history.today)}
              onPress={() => router.navigate({ pathname: `/treatment/${kind}`, params: { id } })}
            />
          ))}
        </DividedList>
      </Card>
    </StackScreen>
  );
}
