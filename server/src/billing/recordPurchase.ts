import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { z } from 'zod';
import type { UserStore } from '../account/UserStore.ts';
import type { Dependencies } from '../Dependencies.ts';
import type { BillingRecordStore } from './BillingRecordStore.ts';
import type { VerifiedPurchase } from './PurchaseVerifier.ts';
import { resolvePeriods } from './resolvePeriods.ts';

// Deleting an account also deletes its refunds, so an older proof could hide one.
const MAX_TRANSFER_PROOF_AGE_MINUTES = 60;

async function findBuyerId(users: UserStore, billingId: unknown): Promise<string | null> {
  const uuid = z.uuid().safeParse(billingId).data;
  const user = uuid ? await users.findUser('billingId', uuid.toLowerCase()) : null;
  return user?.id ?? null;
}

async function revokeReplacedPurchase(
  billing: BillingRecordStore,
  { period, replacedPurchaseId }: VerifiedPurchase,
): Promise<void> {
  if (!replacedPurchaseId) return;
  const replacedPeriods = await billing.listPurchasePeriods(
    period.billingStore,
    replacedPurchaseId,
  );
  for (const replaced of replacedPeriods) {
    await billing.savePeriod({
      ...replaced,
      revokedAt: replaced.revokedAt ?? period.startsAt,
      // Google can keep reporting a replaced token as active; this outdates those reports.
      reportedAt: replaced.expiresAt,
    });
  }
}

/**
 * Stores the purchase's period for its owner and returns the owner's id, or null if it has none.
 * `claimantId` is the account that sent the proof, or null for a store's notification.
 */
export async function recordPurchase(
  { store, getNow }: Dependencies,
  purchase: VerifiedPurchase,
  claimantId: string | null,
): Promise<string | null> {
  const { period } = purchase;
  const isTransferable =
    claimantId === null ||
    differenceInMinutes(getNow(), period.reportedAt) < MAX_TRANSFER_PROOF_AGE_MINUTES;

  const ownerId = await store.runTransaction(async ({ users, billing, acquireLock }) => {
    await acquireLock(`purchase/${period.billingStore}/${period.purchaseId}`);
    const periods = await billing.listPurchasePeriods(period.billingStore, period.purchaseId);
    const storedPeriod = periods.find(({ periodId }) => periodId === period.periodId);
    const userId =
      storedPeriod?.userId ??
      (await findBuyerId(users, purchase.billingId)) ??
      (isTransferable ? (periods.at(-1)?.userId ?? claimantId) : null);
    if (userId === null) return null;

    for (const resolvedPeriod of resolvePeriods(storedPeriod, { ...period, userId })) {
      await billing.savePeriod(resolvedPeriod);
    }
    await revokeReplacedPurchase(billing, purchase);
    return userId;
  });

  if (ownerId !== null) await purchase.acknowledgePurchase?.();
  return ownerId;
}
