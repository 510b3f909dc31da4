import { getDeviceDate, type LocalDate } from '@evenstep/core';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useServices } from '../../services/ServicesContext.ts';
import { useForegroundListener } from './useForegroundListener.ts';

const CLOCK_POLL_INTERVAL_MS = 1000;

const TodayContext = createContext<LocalDate | null>(null);

/** Supplies the phone's date. Consumers render again only when the date changes. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { getNow } = useServices();
  const [today, setToday] = useState(() => getDeviceDate(getNow()));

  // Polling also follows a change of time zone or clock, which a timer set for midnight would miss.
  useEffect(() => {
    const timer = setInterval(() => {
      const currentDate = getDeviceDate(getNow());
      if (currentDate !== today) setToday(currentDate);
    }, CLOCK_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getNow, today]);

  useForegroundListener(() => setToday(getDeviceDate(getNow())));

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): LocalDate {
  const today = use(TodayContext);
  if (!today) throw new Error('useToday requires a TodayProvider');
  return today;
}
