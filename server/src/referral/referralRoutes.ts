import { referralRedeemRequestSchema } from '@evenstep/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getAccount } from '../account/getAccount.ts';
import { limitByIp, limitByUser } from '../rateLimits/rateLimits.ts';
import { redeemReferral } from './redeemReferral.ts';

const REDEEM_USER_LIMIT = { name: 'referral_user', maxCount: 10, windowMinutes: 60 };
const REDEEM_IP_LIMIT = { name: 'referral_ip', maxCount: 60, windowMinutes: 60 };

export const referralRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/referral/redeem',
    {
      onRequest: [limitByUser(REDEEM_USER_LIMIT), limitByIp(REDEEM_IP_LIMIT)],
      schema: { body: referralRedeemRequestSchema },
    },
    async ({ user, body }) => {
      await redeemReferral(app.dependencies, user, body.code);
      return getAccount(app.dependencies, user);
    },
  );
};
