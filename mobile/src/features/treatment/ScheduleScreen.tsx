import { findNearestSchedule, getScheduleDateBounds } from '@evenstep/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useEditedRecord } from '../session/index.ts';
import { ScheduleForm } from './ScheduleForm.tsx';
import { useTreatmentHistory } from './useTreatmentHistory.ts';

export function ScheduleScreen(): ReactNode {
  const history = useTreatmentHistory();
  const schedule = useEditedRecord('doseSchedule', useLocalSearchParams<{ id?: string }>().id);
  return (
    <ScheduleForm
      title={schedule ? 'Edit schedule' : 'Change schedule'}
      history={history}
      bounds={getScheduleDateBounds(history, schedule)}
      initialSchedule={schedule ?? findNearestSchedule(history)}
      editedSchedule={schedule}
    />
  );
}
