import { getSeverityLabel, getSymptomLabel, type Symptom } from '@evenstep/core';
import type { ReactNode } from 'react';
import { ListRow } from '../../design/index.ts';
import { useTimeFormat } from '../time/index.ts';
import { openSymptomSheet } from './openSymptomSheet.ts';
import { SeverityBadge } from './SeverityBadge.tsx';

export function SymptomRow({
  symptom,
  showsNote,
}: {
  symptom: Symptom;
  showsNote?: boolean;
}): ReactNode {
  const { id, severity, occurredAt, utcOffsetMinutes, note } = symptom;
  const { formatDayAndTime } = useTimeFormat();
  const details = `${getSeverityLabel(severity)} · ${formatDayAndTime(occurredAt, utcOffsetMinutes)}`;
  return (
    <ListRow
      title={getSymptomLabel(symptom)}
      subtitle={showsNote && note ? `${details}\n${note}` : details}
      trailing={<SeverityBadge severity={severity} />}
      onPress={() => openSymptomSheet({ id })}
    />
  );
}
