import { REFERRAL_REWARD_DAYS, REFERRAL_WINDOW_DAYS } from '@evenstep/core';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { AppText, Banner } from '../../design/index.ts';
import { FormTextField } from '../forms/index.ts';
import type { RedeemForm } from './useRedeemForm.ts';

/** The code field, or the reason why this account can't use a code. */
export function RedeemFields({ form }: { form: RedeemForm }): ReactNode {
  const refusalMessage = useFormState({ control: form.control }).errors.code?.message;

  if (form.status === 'redeemed') {
    return refusalMessage ? (
      <Banner tone="warning" message={refusalMessage} />
    ) : (
      <Banner
        tone="info"
        message={`Code redeemed. You and your friend each got ${REFERRAL_REWARD_DAYS} days of Pro.`}
      />
    );
  }
  if (form.status === 'closed') {
    return (
      <AppText color="mutedText">
        A friend’s code works only in your first {REFERRAL_WINDOW_DAYS} days. You can still share
        yours.
      </AppText>
    );
  }
  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label="Friend’s code"
        hint={`You can use one code in your first ${REFERRAL_WINDOW_DAYS} days.`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void form.submitCode()}
      />
      <Banner tone="danger" message={form.errorMessage} />
    </>
  );
}
