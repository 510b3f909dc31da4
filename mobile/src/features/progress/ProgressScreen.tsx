import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Card, SPACING } from '../../design/index.ts';
import { MilestonesCard } from '../milestones/MilestonesCard.tsx';
import { TabScreen } from '../navigation/index.ts';
import { ReportLinkRow } from '../report/ReportLinkRow.tsx';
import { SymptomPatternsCard } from '../symptoms/SymptomPatternsCard.tsx';
import { SymptomTimelineCard } from '../symptoms/SymptomTimelineCard.tsx';
import { WeightProgressCard } from '../weight/WeightProgressCard.tsx';

function ReportLink(): ReactNode {
  return (
    <Card style={{ paddingVertical: SPACING.sm }}>
      <ReportLinkRow />
    </Card>
  );
}

export function ProgressScreen(): ReactNode {
  return (
    <TabScreen title="Progress">
      <WeightProgressCard />
      <ReportLink />
      <SymptomTimelineCard />
      <SymptomPatternsCard />
      <MilestonesCard />
      <Button
        variant="text"
        label="BMI formula and sources"
        onPress={() => router.navigate('/about')}
      />
    </TabScreen>
  );
}
