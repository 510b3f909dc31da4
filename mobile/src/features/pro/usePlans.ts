import type { Plan } from '@evenstep/core';
import { useEffect, useState } from 'react';
import { BillingError } from '../../services/billing/Billing.ts';
import type { Services } from '../../services/Services.ts';
import { useServices } from '../../services/ServicesContext.ts';

export interface PlansState {
  status: 'loading' | 'loaded' | 'offline' | 'unavailable';
  plans: Plan[];
}

const LOADING_STATE: PlansState = { status: 'loading', plans: [] };

async function loadPlans({ billing, crashReporter }: Services): Promise<PlansState> {
  try {
    const plans = await billing.getPlans();
    return { status: plans.length > 0 ? 'loaded' : 'unavailable', plans };
  } catch (error) {
    if (!(error instanceof BillingError)) crashReporter.recordError(error);
    const isOffline = error instanceof BillingError && error.reason === 'offline';
    return { status: isOffline ? 'offline' : 'unavailable', plans: [] };
  }
}

/** Loads the store's plans, and retries a failed load on reconnect. */
export function usePlans(): PlansState & { reloadPlans: () => void } {
  const services = useServices();
  const [state, setState] = useState(LOADING_STATE);
  const { status } = state;

  useEffect(() => {
    if (status === 'loading') void loadPlans(services).then(setState);
    if (status === 'loading' || status === 'loaded') return undefined;
    return services.network.addReconnectListener(() => setState(LOADING_STATE));
  }, [services, status]);

  return { ...state, reloadPlans: () => setState(LOADING_STATE) };
}
