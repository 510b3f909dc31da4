import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useServices } from '../../services/ServicesContext.ts';
import { createAuthStore, type AuthState } from './authStore.ts';

const AuthContext = createContext<StoreApi<AuthState> | null>(null);

export function AuthProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [authStore] = useState(() => createAuthStore(services));

  useEffect(() => {
    void authStore.getState().restoreSession();
    return () => authStore.getState().session?.closeSession();
  }, [authStore]);

  return <AuthContext value={authStore}>{children}</AuthContext>;
}

export function useAuth<Value>(selectValue: (state: AuthState) => Value): Value {
  const authStore = use(AuthContext);
  if (!authStore) throw new Error('useAuth requires an AuthProvider');
  return useStore(authStore, selectValue);
}
