import {
  formatDate,
  getDeviceDate,
  isProActive,
  type Entitlement,
  type Instant,
} from '@evenstep/core';

export function formatExpiryDate(expiresAt: Instant): string {
  return formatDate(getDeviceDate(new Date(expiresAt)), 'monthDayYear');
}

/** `expiresAt` includes referral days and the App Store trial's 15th day, so it is no charge date. */
export function describeEntitlement(
  entitlement: Entitlement,
  now: Date,
): { title: string; status: string; detail: string } {
  const dateText = entitlement.expiresAt && formatExpiryDate(entitlement.expiresAt);
  if (!isProActive(entitlement, now)) {
    return {
      title: 'Free plan',
      status: dateText ? `Pro ended on ${dateText}.` : 'You pay nothing.',
      detail: 'Logging, reminders, charts and export are always free, and your records stay yours.',
    };
  }

  const status = `You have Pro until ${dateText}.`;
  if (entitlement.source === 'referral') {
    return {
      title: 'Pro from a referral',
      status,
      detail: 'Referral days are free. If you subscribe, you keep the days that are left.',
    };
  }
  return {
    title: entitlement.source === 'trial' ? 'Pro trial' : 'Pro',
    status,
    detail:
      'Unless you cancel, your next charge can come before that date. The store where you subscribed shows when.',
  };
}
