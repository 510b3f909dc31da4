import type { AccountRecords, LocalDate } from '@evenstep/core';
import { createIrregularRecords } from './irregularAccount.ts';
import { createNewUserRecords } from './newAccount.ts';
import { createProRecords } from './proAccount.ts';
import { createTabletRecords } from './tabletAccount.ts';

export { createLongHistory } from './longHistory.ts';

export interface SampleAccount {
  email: string;
  description: string;
  isPro: boolean;
  records: AccountRecords;
}

/** Returns invented accounts whose records depend only on `today`. */
export function createSampleAccounts(today: LocalDate): SampleAccount[] {
  return [
    {
      email: 'new@example.com',
      description: 'Free, nothing logged, first dose due today',
      isPro: false,
      records: createNewUserRecords(today),
    },
    {
      email: 'pro@example.com',
      description: 'Pro, six months of weekly injections, dose due today',
      isPro: true,
      records: createProRecords(today),
    },
    {
      email: 'tablets@example.com',
      description: 'Pro, daily tablets after injections, in pounds',
      isPro: true,
      records: createTabletRecords(today),
    },
    {
      email: 'irregular@example.com',
      description: 'Pro, one-week levels, a half dose, two months without a weigh-in',
      isPro: true,
      records: createIrregularRecords(today),
    },
  ];
}
