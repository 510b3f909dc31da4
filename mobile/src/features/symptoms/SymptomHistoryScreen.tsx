import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { EmptyState, VirtualList } from '../../design/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { useQuery } from '../session/index.ts';
import { AddSymptomButton } from './AddSymptomButton.tsx';
import { latestSymptomsQuery } from './symptomQueries.ts';
import { SymptomRow } from './SymptomRow.tsx';

export function SymptomHistoryScreen(): ReactNode {
  const symptoms = useQuery(latestSymptomsQuery);
  return (
    <StackScreen title="All side effects" isScrollable={false} trailing={<AddSymptomButton />}>
      <VirtualList
        data={symptoms}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SymptomRow symptom={item} showsNote />}
        ListEmptyComponent={
          <EmptyState
            Icon={NotebookPen}
            title="No side effects logged"
            message="If you notice one, tap Add."
          />
        }
      />
    </StackScreen>
  );
}
