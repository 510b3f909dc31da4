import {
  createEmptyFoodDraft,
  productSchema,
  toProductFoodDraft,
  type FoodProduct,
} from '@evenstep/core';
import { findFoodItemByBarcode } from '../../../db/foodItems.ts';
import { ApiError } from '../../../services/network/ApiError.ts';
import type { AccountSession } from '../../session/accountSession.ts';
import type { MealEditorInput } from '../editor/useMealForm.ts';

const OWN_ENTRY_NOTICE = 'Filled in from the last time you logged this barcode.';
const NOT_FOUND_NOTICE =
  'We don’t have this product yet. Enter it from the label, and your next scan will find it.';

async function findProduct(
  api: AccountSession['api'],
  barcodes: string[],
): Promise<FoodProduct | null> {
  for (const barcode of barcodes) {
    try {
      const path = `/food/barcode/${barcode}`;
      return await api.sendRequest({ method: 'GET', path, responseSchema: productSchema });
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 404)) throw error;
    }
  }
  return null;
}

/** Returns the server's product for one of `barcodes`, else the user's own entry, else an empty one. */
export async function lookUpBarcode(
  { api, database }: Pick<AccountSession, 'api' | 'database'>,
  barcodes: string[],
): Promise<MealEditorInput> {
  const [ownEntry] = barcodes.flatMap((barcode) => findFoodItemByBarcode(database, barcode) ?? []);
  try {
    const product = await findProduct(api, barcodes);
    if (product) return { method: 'barcode', foods: [toProductFoodDraft(product)] };
  } catch (error) {
    if (!(ownEntry && error instanceof ApiError)) throw error;
  }
  if (ownEntry) return { method: 'barcode', foods: [ownEntry], notice: OWN_ENTRY_NOTICE };
  return {
    method: 'manual',
    foods: [{ ...createEmptyFoodDraft(), barcode: barcodes[0] ?? null }],
    notice: NOT_FOUND_NOTICE,
  };
}
