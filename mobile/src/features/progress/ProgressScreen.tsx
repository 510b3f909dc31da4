import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { Button, Card, ListRow, SPACING } from '../../design/index.ts';
import { MilestonesCard } from '../milestones/MilestonesCard.tsx';
import { TabScreen } from '../navigation/index.ts';
import { useIsPro, useProGate } from '../pro/useProGate.ts';
import { SymptomPatternsCard } from '../symptoms/SymptomPatternsCard.tsx';
import { SymptomTimelineCard } from '../symptoms/SymptomTimelineCard.tsx';
import { WeightProgressCard } from '../weight/WeightProgressCard.tsx';

function ReportLink(): ReactNode {
  const requirePro = useProGate();
  return (
    <Card style={{ paddingVertical: SPACING.sm }}>
      <ListRow
        Icon={FileText}
        title="Provider report"
        subtitle="A PDF for your next visit"
        value={useIsPro() ? null : 'Pro'}
        onPress={() => requirePro() && router.navigate('/report')}
      />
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
