import type { PropsWithChildren, ReactNode } from 'react';
import { Sheet, TextInputContext } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { goBack } from './goBack.ts';

interface SheetScreenProps extends PropsWithChildren {
  title: string;
  /** Disables the swipe that closes the sheet, which `useDiscardGuard` could not undo. */
  hasUnsavedChanges: boolean;
}

/** The root of a route under `log/`, which the navigator presents over the current screen. */
export function SheetScreen({ title, hasUnsavedChanges, children }: SheetScreenProps): ReactNode {
  const { SheetTextInput } = useServices();
  return (
    <Sheet title={title} canSwipeToClose={!hasUnsavedChanges} onClose={goBack}>
      <TextInputContext value={SheetTextInput}>{children}</TextInputContext>
    </Sheet>
  );
}
