import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { CreatedReportContext, type CreatedReport } from './CreatedReportContext.ts';

export function ReportLayout(): ReactNode {
  const state = useState<CreatedReport | null>(null);
  return (
    <CreatedReportContext value={state}>
      <Stack screenOptions={{ headerShown: false }} />
    </CreatedReportContext>
  );
}
