import Camera from 'lucide-react-native/icons/camera';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { Card, DividedList, ListRow, SPACING } from '../../design/index.ts';

export function ProFeaturesCard(): ReactNode {
  return (
    <Card style={{ paddingVertical: SPACING.sm }}>
      <DividedList>
        <ListRow
          Icon={FileText}
          title="Provider report"
          subtitle="A clear PDF for your prescriber"
        />
        <ListRow
          Icon={Camera}
          title="Faster meal logging"
          subtitle="From a photo or a description"
        />
        <ListRow Icon={Dumbbell} title="Workout plans" subtitle="For your level and equipment" />
        <ListRow Icon={HeartPulse} title="Health insights" subtitle="Steps, sleep and heart rate" />
      </DividedList>
    </Card>
  );
}
