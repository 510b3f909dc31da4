import { Platform } from 'react-native';
import { billingModule } from '../../../../modules/billing/index.ts';
import { createNativeBilling } from '../nativeBilling.ts';

jest.mock('../../../../modules/billing/index.ts', () => ({
  billingModule: {
    listOffers: jest.fn(),
    purchaseOffer: jest.fn(),
    listPurchases: jest.fn(),
    syncPurchases: jest.fn(async () => {}),
    finishPurchase: jest.fn(async () => {}),
  },
}));

const nativeModule = jest.mocked(billingModule);
const billing = createNativeBilling();

const PURCHASE = { id: '7', proof: 'opaque', isFinished: false };
const RENEWAL_PHASE = { priceText: '7,99 €', priceAmount: 7.99, period: 'P1M' };

function createOffer(offerToken, ...introductoryPhases) {
  const phases = [...introductoryPhases, RENEWAL_PHASE];
  return { productId: 'evenstep.pro.monthly', offerToken, phases };
}

function createTrialOffer(period) {
  return createOffer('trial', { priceText: 'Free', priceAmount: 0, period });
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.listOffers.mockResolvedValue([createOffer('base'), createTrialOffer('P15D')]);
});

it.each([
  ['P15D', { weeks: 0, days: 15 }],
  ['P2W', { weeks: 2, days: 0 }],
  ['P2W1D', { weeks: 2, days: 1 }],
])('reads the trial period %s and the renewal price', async (period, trialDuration) => {
  nativeModule.listOffers.mockResolvedValue([createTrialOffer(period)]);

  expect(await billing.getPlans()).toMatchObject([
    { id: 'monthly', priceText: '7,99 €', trialDuration },
  ]);
});

it('buys the free trial when it is not the first offer', async () => {
  nativeModule.purchaseOffer.mockResolvedValue(PURCHASE);
  const [plan] = await billing.getPlans();

  expect(await billing.startTrial(plan, 'billing-id')).toEqual(PURCHASE);
  expect(nativeModule.purchaseOffer).toHaveBeenCalledWith(
    'evenstep.pro.monthly',
    'trial',
    'billing-id',
  );
});

it('does not present a discounted offer as a trial', async () => {
  const discount = createOffer('discount', { priceText: '1 €', priceAmount: 1, period: 'P1M' });
  nativeModule.listOffers.mockResolvedValue([discount, createOffer('base')]);

  expect(await billing.getPlans()).toMatchObject([{ trialDuration: null }]);
});

it.each([
  ['ERR_BILLING_CANCELLED', 'cancelled'],
  ['ERR_BILLING_PENDING', 'pending'],
  ['ERR_BILLING_REFUSED', 'refused'],
  ['ERR_BILLING_OFFLINE', 'offline'],
  ['ERR_BILLING_UNAVAILABLE', 'unavailable'],
  ['ERR_BILLING_ALREADY_OWNED', 'alreadyOwned'],
])('maps the error code %s to the reason %s', async (code, reason) => {
  nativeModule.purchaseOffer.mockRejectedValue(Object.assign(new Error(), { code }));
  const [plan] = await billing.getPlans();

  await expect(billing.startTrial(plan, 'billing-id')).rejects.toMatchObject({ reason });
});

it('rethrows an error with another code', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_BILLING_DEVELOPER_ERROR' });
  nativeModule.listOffers.mockRejectedValue(error);

  await expect(billing.getPlans()).rejects.toBe(error);
});

it('syncs with the App Store only on restore, because a sync asks for a password', async () => {
  nativeModule.listPurchases.mockResolvedValue([PURCHASE]);

  await billing.getEntitlement();
  expect(nativeModule.syncPurchases).not.toHaveBeenCalled();

  expect(await billing.restorePurchases()).toEqual([PURCHASE]);
  expect(nativeModule.syncPurchases).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('finishes a purchase only on iOS', async () => {
  await billing.finishPurchase(PURCHASE);

  expect(nativeModule.finishPurchase.mock.calls).toEqual(Platform.OS === 'ios' ? [['7']] : []);
});
