import { findResumablePause, getResumeDateBounds } from '@evenstep/core';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScheduleForm } from './ScheduleForm.tsx';
import { useTreatmentHistory } from './useTreatmentHistory.ts';

export function ResumeScreen(): ReactNode {
  const history = useTreatmentHistory();
  const [pause] = useState(() => findResumablePause(history));
  if (!pause) return <Redirect href="/treatment" />;

  return (
    <ScheduleForm
      title="Resume"
      history={history}
      bounds={getResumeDateBounds(pause, history.today)}
      initialSchedule={history.schedules.find(({ id }) => id === pause.scheduleId) ?? null}
    />
  );
}
