import { BEGINNER_ROUTINES } from '@evenstep/core';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { AppText, Button, Card, CardHeader, DividedList, ListRow } from '../../design/index.ts';
import { useProGate } from '../pro/useProGate.ts';

export function RoutinesCard(): ReactNode {
  return (
    <Card>
      <CardHeader title="Beginner routines" Icon={Sprout} />
      <DividedList>
        {BEGINNER_ROUTINES.map(({ id, name, description }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={description}
            onPress={() => router.navigate({ pathname: '/workout/routine', params: { id } })}
          />
        ))}
      </DividedList>
    </Card>
  );
}

export function GeneratePlanCard(): ReactNode {
  const requirePro = useProGate();
  return (
    <Card>
      <CardHeader
        title="A plan made for you"
        Icon={Sparkles}
        trailing={
          <AppText variant="captionStrong" color="primary">
            Pro
          </AppText>
        }
      />
      <AppText color="mutedText">
        AI drafts a plan for your fitness level and equipment. You see it before it starts.
      </AppText>
      <Button
        variant="outlined"
        label="Generate plan"
        onPress={() => requirePro() && router.navigate('/workout/generate')}
      />
    </Card>
  );
}
