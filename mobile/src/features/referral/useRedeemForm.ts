import { isReferralWindowOpen, referralRedeemRequestSchema } from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { ApiError } from '../../services/network/ApiError.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useAsyncAction } from '../forms/index.ts';
import { useAccount, useAccountRequest } from '../session/index.ts';

export interface RedeemForm {
  status: 'open' | 'redeemed' | 'closed';
  control: Control<{ code: string }>;
  /** True while the field holds text that has not been redeemed. */
  hasUnsentCode: boolean;
  isRunning: boolean;
  /** A failure that is not about the code, such as a lost connection. */
  errorMessage: string | null;
  submitCode: () => Promise<void>;
}

export function useRedeemForm(): RedeemForm {
  const { getNow } = useServices();
  const { createdAt, hasRedeemedReferral } = useAccount();
  const requestAccount = useAccountRequest();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(referralRedeemRequestSchema),
    defaultValues: { code: '' },
  });
  const codeText = useWatch({ control, name: 'code' });

  const redemption = useAsyncAction(async (body: { code: string }) => {
    try {
      await requestAccount({ method: 'POST', path: '/referral/redeem', body });
    } catch (error) {
      if (!(error instanceof ApiError && error.body)) throw error;
      setError('code', { message: error.body.message });
      // An earlier attempt can have succeeded without a response, so the cached account is stale.
      if (error.body.code === 'referral_already_redeemed') {
        await requestAccount({ method: 'GET', path: '/account' });
      }
    }
  });

  const unredeemedStatus = isReferralWindowOpen(createdAt, getNow()) ? 'open' : 'closed';
  const status = hasRedeemedReferral ? 'redeemed' : unredeemedStatus;
  return {
    status,
    control,
    hasUnsentCode: status === 'open' && codeText.trim() !== '',
    isRunning: redemption.isRunning,
    errorMessage: redemption.errorMessage,
    submitCode: handleSubmit((body) => redemption.run(body)),
  };
}
