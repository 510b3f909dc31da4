import type { ReactNode } from 'react';

export function PurchaseListener(): ReactNode {
  return null;
}
