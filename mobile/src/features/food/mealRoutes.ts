import type { LocalDate } from '@evenstep/core';
import { router } from 'expo-router';

type MealPathname = '/meal' | `/meal/${'add' | 'barcode' | 'describe' | 'photo'}`;

export type MealParams = {
  /** The meal to edit. */
  id?: string;
  /** The date of a new meal; today by default. */
  date?: LocalDate;
  /** A stored food item that a new meal copies. */
  foodId?: string;
};

export function openMealRoute(pathname: MealPathname, params: MealParams = {}): void {
  router.navigate({ pathname, params });
}

/** Closes the editor and the method list under it. */
export function returnToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
  else router.replace('/food');
}
