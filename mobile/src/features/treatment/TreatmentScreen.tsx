import {
  findResumablePause,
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

const OTHER_ACTIONS = [
  {
    Icon: ArrowLeftRight,
    title: 'Switch medication',
    subtitle: 'Your history stays in one place',
    href: '/treatment/medication',
  },
  {
    Icon: CalendarDays,
    title: 'Change schedule',
    subtitle: 'Another day, or how often',
    href: '/treatment/schedule',
  },
  {
    Icon: CalendarPlus,
    title: 'I started earlier',
    subtitle: 'Earlier doses and start weight',
    href: '/started-earlier',
  },
] as const;

function TreatmentActions({ history }: { history: TreatmentHistory }): ReactNode {
  const pause = findResumablePause(history);
  return (
    <Card style={{ paddingVertical: SPACING.sm }}>
      <DividedList>
        {pause && (
          <ListRow
            Icon={Play}
            title="Resume"
            subtitle={`Paused from ${formatShortDate(pause.startDate, history.today)}`}
            onPress={() => router.navigate('/treatment/resume')}
          />
        )}
        {!pause && (
          <ListRow
            Icon={Pause}
            title="Pause"
            subtitle="No doses are due until you resume"
            onPress={() => router.navigate('/treatment/pause')}
          />
        )}
        {OTHER_ACTIONS.map(({ href, ...rowProps }) => (
          <ListRow key={href} {...rowProps} onPress={() => router.navigate(href)} />
        ))}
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
