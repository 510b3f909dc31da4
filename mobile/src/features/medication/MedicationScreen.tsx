import { formatTreatmentStatus, getPrescription, MEDICAL_DISCLAIMER } from '@evenstep/core';
import type { ReactNode } from 'react';
import { Caption } from '../../design/index.ts';
import { RecentDosesCard } from '../doses/RecentDosesCard.tsx';
import { TabScreen } from '../navigation/index.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { DoseChartCard } from './DoseChartCard.tsx';
import { DosePeriodsCard } from './DosePeriodsCard.tsx';
import { EstimatedLevelCard } from './EstimatedLevelCard.tsx';
import { MedicationLinksCard } from './MedicationLinksCard.tsx';
import { chartedTreatmentQuery } from './medicationQueries.ts';
import { SitesCard } from './SitesCard.tsx';

export function MedicationScreen(): ReactNode {
  const treatment = useQuery(chartedTreatmentQuery, useToday());
  const { medication } = getPrescription(treatment, treatment.today);
  return (
    <TabScreen title="Medication" subtitle={formatTreatmentStatus(treatment)}>
      <DoseChartCard treatment={treatment} />
      <DosePeriodsCard />
      <RecentDosesCard />
      <EstimatedLevelCard history={treatment} medication={medication} />
      {medication.form === 'injection' && <SitesCard history={treatment} />}
      <MedicationLinksCard history={treatment} />
      <Caption align="center">{MEDICAL_DISCLAIMER}</Caption>
    </TabScreen>
  );
}
