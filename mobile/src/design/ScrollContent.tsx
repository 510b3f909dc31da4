import {
  createContext,
  useCallback,
  useRef,
  type ComponentRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING } from './tokens.ts';

export type ViewElement = ComponentRef<typeof View>;

/** Scrolls a field into view. A field calls it when its error appears. */
export const ScrollToFieldContext = createContext<((field: ViewElement) => void) | null>(null);

interface ScrollContentProps extends ViewProps {
  scrollViewRef: RefObject<{ scrollTo(position: { y: number; animated: boolean }): void } | null>;
}

/** The only child of a scroll view that holds a form. */
export function ScrollContent({ scrollViewRef, ...viewProps }: ScrollContentProps): ReactNode {
  const contentRef = useRef<ViewElement>(null);
  const hasScrolledInFrameRef = useRef(false);

  const scrollToField = useCallback(
    (field: ViewElement) => {
      // Of several errors that appear together, the first one is shown.
      if (hasScrolledInFrameRef.current || !contentRef.current) return;
      hasScrolledInFrameRef.current = true;
      requestAnimationFrame(() => (hasScrolledInFrameRef.current = false));
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(y - SPACING.xl, 0), animated: true }),
      );
    },
    [scrollViewRef],
  );

  return (
    <ScrollToFieldContext value={scrollToField}>
      <View ref={contentRef} collapsable={false} {...viewProps} />
    </ScrollToFieldContext>
  );
}
