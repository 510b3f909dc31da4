import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { SyncStatus } from '../../sync/syncEngine.ts';
import type { AccountSession } from './accountSession.ts';

export const SessionContext = createContext<AccountSession | null>(null);

export function useSession(): AccountSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useSession().syncEngine.statusStore, selectValue);
}
