import { createContext, useMemo, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import type { FieldScroller, ViewElement } from './useFormScroll.ts';

export const FieldScrollerContext = createContext<FieldScroller | null>(null);

/** The only child of a scroll view that holds a form; see `useFormScroll`. */
export function ScrollContent({
  scrollToError,
  registerActiveField,
  ...viewProps
}: FieldScroller & ViewProps & { ref: Ref<ViewElement> }): ReactNode {
  const scroller = useMemo(
    () => ({ scrollToError, registerActiveField }),
    [scrollToError, registerActiveField],
  );
  return (
    <FieldScrollerContext value={scroller}>
      <View collapsable={false} {...viewProps} />
    </FieldScrollerContext>
  );
}
