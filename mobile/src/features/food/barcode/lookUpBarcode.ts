import { createEmptyFoodDraft, productSchema, toProductFoodDraft } from '@evenstep/core';
import { findFoodItemByBarcode } from '../../../db/foodItems.ts';
import { ApiError } from '../../../services/network/ApiError.ts';
import type { AccountSession } from '../../session/accountSession.ts';
import type { MealEditorInput } from '../editor/useMealForm.ts';

const OWN_ENTRY_NOTICE = 'Filled in from the last time you logged this barcode.';
const NOT_FOUND_NOTICE =
  'We don’t have this product yet. Enter it from the label, and your next scan will find it.';

type LookupSession = Pick<AccountSession, 'api' | 'database'>;

async function findFood(
  { api, database }: LookupSession,
  barcode: string,
): Promise<MealEditorInput | null> {
  const ownEntry = findFoodItemByBarcode(database, barcode);
  try {
    const product = await api.sendRequest({
      method: 'GET',
      path: `/food/barcode/${barcode}`,
      responseSchema: productSchema,
    });
    return { method: 'barcode', foods: [toProductFoodDraft(product)] };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (ownEntry) return { method: 'barcode', foods: [ownEntry], notice: OWN_ENTRY_NOTICE };
    if (error.status === 404) return null;
    throw error;
  }
}

/** Returns the first of `barcodes` that the server or the user knows, or else an empty entry. */
export async function lookUpBarcode(
  session: LookupSession,
  barcodes: string[],
): Promise<MealEditorInput> {
  for (const barcode of barcodes) {
    const editorInput = await findFood(session, barcode);
    if (editorInput) return editorInput;
  }
  return {
    method: 'manual',
    foods: [{ ...createEmptyFoodDraft(), barcode: barcodes[0] ?? null }],
    notice: NOT_FOUND_NOTICE,
  };
}
