import { isProActive } from '@evenstep/core';
import { router } from 'expo-router';
import { useServices } from '../../services/ServicesContext.ts';
import { useAccount } from '../session/index.ts';

/** Reads the cached entitlement, so it needs no connection. */
export function useIsPro(): boolean {
  return isProActive(useAccount().entitlement, useServices().getNow());
}

/** Returns a function that is true for a Pro user, and otherwise opens the paywall. */
export function useProGate(): () => boolean {
  const { entitlement } = useAccount();
  const { getNow } = useServices();
  return () => {
    const isPro = isProActive(entitlement, getNow());
    if (!isPro) router.navigate('/paywall');
    return isPro;
  };
}
