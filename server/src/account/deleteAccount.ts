import type { FastifyBaseLogger } from 'fastify';
import { revokeAppleToken } from '../appleSignIn/appleAccounts.ts';
import { hashWithSecret } from '../auth/secrets.ts';
import type { Dependencies } from '../Dependencies.ts';
import type { User } from './UserStore.ts';

export async function deleteAccount(
  dependencies: Dependencies,
  user: User,
  log: FastifyBaseLogger,
): Promise<void> {
  const { store, secret } = dependencies;

  await store.runTransaction(async ({ users, credentials, rateLimits }) => {
    await users.deleteUser(user.id);
    await rateLimits.deleteSubjectCounters(hashWithSecret(secret, user.id));
    if (user.email === null) return;

    const emailHash = hashWithSecret(secret, user.email);
    await credentials.deleteCode(emailHash);
    await rateLimits.deleteSubjectCounters(emailHash);
  });

  try {
    await revokeAppleToken(dependencies, user);
  } catch (error) {
    // The deletion stands even when Apple is unreachable.
    log.error({ err: error }, 'Revoking the Apple refresh token failed');
  }
}
