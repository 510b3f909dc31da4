export * from './entitlement.ts';
export * from './offers.ts';
export * from './plans.ts';
export * from './referral.ts';
export * from './requests.ts';
