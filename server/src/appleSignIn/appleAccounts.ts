import type { AppleSignInRequest } from '@evenstep/core';
import { addMinutes } from 'date-fns/addMinutes';
import { findOrCreateUser } from '../account/findOrCreateUser.ts';
import type { User } from '../account/UserStore.ts';
import { decryptToken, encryptToken, generateToken, hashToken } from '../auth/secrets.ts';
import type { Dependencies } from '../Dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import {
  createInvalidCredentialError,
  type AppleIdClient,
  type AppleIdentity,
} from './appleIdClient.ts';

const NONCE_LIFETIME_MINUTES = 10;

function requireAppleIdClient({ appleIdClient }: Dependencies): AppleIdClient {
  if (appleIdClient) return appleIdClient;
  const message = 'Sign in with Apple isn’t set up on this server. Please use your email.';
  throw new ApiError(503, 'apple_sign_in_not_configured', message);
}

async function findOrCreateAppleUser(
  dependencies: Dependencies,
  { subject, email }: AppleIdentity,
): Promise<User> {
  const linkedUser = await dependencies.store.users.findUser('appleSubject', subject);
  if (linkedUser) return linkedUser;
  if (email === null) return findOrCreateUser(dependencies, 'appleSubject', subject);

  const user = await findOrCreateUser(dependencies, 'email', email);
  if (user.appleSubject === null || user.appleSubject === subject) return user;
  const message = 'This email is linked to a different Apple Account. Please sign in by email.';
  throw new ApiError(409, 'apple_account_mismatch', message);
}

export async function issueNonce(dependencies: Dependencies): Promise<string> {
  // The refusal comes here so that the phone does not open Apple's sheet first.
  requireAppleIdClient(dependencies);

  const nonce = generateToken();
  await dependencies.store.credentials.insertNonce({
    nonceHash: hashToken(nonce),
    expiresAt: addMinutes(dependencies.getNow(), NONCE_LIFETIME_MINUTES).toISOString(),
  });
  return nonce;
}

export async function authenticateAppleUser(
  dependencies: Dependencies,
  { identityToken, authorizationCode, nonce }: AppleSignInRequest,
): Promise<User> {
  const { store, secret, getNow } = dependencies;
  const client = requireAppleIdClient(dependencies);

  const storedNonce = await store.credentials.deleteNonce(hashToken(nonce));
  if (!storedNonce || storedNonce.expiresAt <= getNow().toISOString()) {
    throw createInvalidCredentialError();
  }
  const identity = await client.verifyIdentityToken(identityToken, nonce);
  const refreshToken = await client.exchangeCode(authorizationCode, identity.subject);

  const user = await findOrCreateAppleUser(dependencies, identity);
  await store.users.updateUser(user.id, {
    appleSubject: identity.subject,
    encryptedAppleRefreshToken: await encryptToken(secret, refreshToken),
  });
  return user;
}

export async function revokeAppleToken(dependencies: Dependencies, user: User): Promise<void> {
  if (user.encryptedAppleRefreshToken === null) return;
  const refreshToken = await decryptToken(dependencies.secret, user.encryptedAppleRefreshToken);
  await requireAppleIdClient(dependencies).revokeToken(refreshToken);
}
