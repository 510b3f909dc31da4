import { searchRecentFoods } from '@evenstep/core';
import { useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { Card, CardHeader, DividedList, ListRow, SPACING } from '../../design/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { useIsPro, useProGate } from '../pro/useProGate.ts';
import { useQuery } from '../session/index.ts';
import { recentFoodsQuery } from './foodQueries.ts';
import { openMealRoute, type MealParams } from './mealRoutes.ts';
import { RecentFoodList } from './RecentFoodList.tsx';

const RECENT_FOOD_COUNT = 15;

const METHODS = [
  {
    pathname: '/meal/barcode',
    title: 'Barcode',
    subtitle: 'Scan a package',
    Icon: ScanBarcode,
    needsPro: false,
  },
  {
    pathname: '/meal/photo',
    title: 'Photo',
    subtitle: 'Camera or photo library',
    Icon: Camera,
    needsPro: true,
  },
  {
    pathname: '/meal/describe',
    title: 'Describe',
    subtitle: 'Write what you ate',
    Icon: MessageSquareText,
    needsPro: true,
  },
  {
    pathname: '/meal',
    title: 'Manual',
    subtitle: 'Type in the numbers',
    Icon: Pencil,
    needsPro: false,
  },
] as const;

export function AddFoodScreen(): ReactNode {
  const params = useLocalSearchParams<MealParams>();
  const recentFoods = searchRecentFoods(useQuery(recentFoodsQuery), '').slice(0, RECENT_FOOD_COUNT);
  const isPro = useIsPro();
  const requirePro = useProGate();

  return (
    <StackScreen title="Add food">
      <Card style={{ paddingVertical: SPACING.sm }}>
        <DividedList>
          {METHODS.map(({ pathname, needsPro, ...rowProps }) => (
            <ListRow
              key={pathname}
              {...rowProps}
              value={needsPro && !isPro ? 'Pro' : null}
              onPress={() => {
                if (!needsPro || requirePro()) openMealRoute(pathname, params);
              }}
            />
          ))}
        </DividedList>
      </Card>
      {recentFoods.length > 0 && (
        <Card>
          <CardHeader title="Recent foods" Icon={Clock} />
          <RecentFoodList
            foods={recentFoods}
            onSelect={({ id }) => openMealRoute('/meal', { ...params, foodId: id })}
          />
        </Card>
      )}
    </StackScreen>
  );
}
