import { searchRecentFoods, type FoodItem } from '@evenstep/core';
import type { ReactNode } from 'react';
import { Caption, Column, RADIUS, SPACING, useColors } from '../../../design/index.ts';
import { useQuery } from '../../session/index.ts';
import { recentFoodsQuery } from '../foodQueries.ts';
import { RecentFoodList } from '../RecentFoodList.tsx';

const SUGGESTION_COUNT = 3;

const PANEL_STYLE = {
  borderRadius: RADIUS.banner,
  paddingHorizontal: SPACING.sm + SPACING.xs,
  paddingTop: SPACING.sm,
};

interface FoodSuggestionsProps {
  searchText: string;
  onSelect: (food: FoodItem) => void;
}

export function FoodSuggestions({ searchText, onSelect }: FoodSuggestionsProps): ReactNode {
  const colors = useColors();
  const foods = searchRecentFoods(useQuery(recentFoodsQuery), searchText);
  if (foods.length === 0) return null;

  return (
    <Column gap="none" style={[PANEL_STYLE, { backgroundColor: colors.background }]}>
      <Caption>Recent foods</Caption>
      <RecentFoodList foods={foods.slice(0, SUGGESTION_COUNT)} onSelect={onSelect} />
    </Column>
  );
}
