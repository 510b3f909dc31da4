import {
  MAX_PUSH_CHANGE_COUNT,
  PLAN_PRODUCT_IDS,
  toRecordChanges,
  type AccountRecords,
} from '@evenstep/core';
import { addYears } from 'date-fns/addYears';
import { findOrCreateUser } from '../src/account/findOrCreateUser.ts';
import type { Dependencies } from '../src/Dependencies.ts';
import { pushChanges } from '../src/records/pushChanges.ts';

interface AccountSeed {
  email: string;
  isPro: boolean;
  records: Partial<AccountRecords>;
}

/** Gives the user an annual subscription that starts now. */
export async function grantPro({ store, getNow }: Dependencies, userId: string): Promise<void> {
  const now = getNow();
  await store.billing.savePeriod({
    userId,
    billingStore: 'apple',
    purchaseId: `sample-${userId}`,
    periodId: '1',
    productId: PLAN_PRODUCT_IDS.annual,
    isTrial: false,
    isSandbox: true,
    startsAt: now.toISOString(),
    expiresAt: addYears(now, 1).toISOString(),
    revokedAt: null,
    reportedAt: now.toISOString(),
  });
}

/** Creates the account and pushes its records, unless an account with `email` exists. */
export async function seedAccount(
  dependencies: Dependencies,
  { email, isPro, records }: AccountSeed,
): Promise<void> {
  if (await dependencies.store.users.findUser('email', email)) return;

  const user = await findOrCreateUser(dependencies, 'email', email);
  if (isPro) await grantPro(dependencies, user.id);

  const changes = toRecordChanges(records);
  for (let offset = 0; offset < changes.length; offset += MAX_PUSH_CHANGE_COUNT) {
    const batch = changes.slice(offset, offset + MAX_PUSH_CHANGE_COUNT);
    const { results } = await pushChanges(dependencies, user.id, batch);
    for (const [index, result] of results.entries()) {
      if (result.status !== 'rejected') continue;
      throw new Error(`Sample ${batch[index]?.type} rejected (${result.field}): ${result.reason}`);
    }
  }
}
