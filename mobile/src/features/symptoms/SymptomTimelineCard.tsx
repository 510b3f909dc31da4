import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText, Button } from '../../design/index.ts';
import { useQuery } from '../session/index.ts';
import { SymptomListCard } from './SymptomListCard.tsx';
import { latestSymptomsQuery, TIMELINE_ROW_COUNT } from './symptomQueries.ts';

export function SymptomTimelineCard(): ReactNode {
  const symptoms = useQuery(latestSymptomsQuery, TIMELINE_ROW_COUNT);
  return (
    <SymptomListCard symptoms={symptoms}>
      {symptoms.length === 0 ? (
        <AppText color="mutedText">
          None logged. Add any that you notice, and you’ll see how they follow your doses.
        </AppText>
      ) : (
        <Button
          variant="text"
          label="See all side effects"
          onPress={() => router.navigate('/symptom-history')}
        />
      )}
    </SymptomListCard>
  );
}
