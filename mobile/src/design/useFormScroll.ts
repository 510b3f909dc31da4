import { useCallback, useRef, type ComponentRef, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, View } from 'react-native';
import { SPACING } from './tokens.ts';

export type ViewElement = ComponentRef<typeof View>;

interface Scrollable {
  scrollTo(position: { y: number; animated: boolean }): void;
}

export interface FieldScroller {
  scrollToError: (field: ViewElement) => void;
  /** Registers the field that the user is editing. Returns the function that unregisters it. */
  registerActiveField: (field: ViewElement) => () => void;
}

interface FormScroll<ScrollView> {
  scrollViewProps: {
    ref: RefObject<ScrollView | null>;
    keyboardShouldPersistTaps: 'handled';
    onLayout: (event: LayoutChangeEvent) => void;
    onScroll: (event: { nativeEvent: NativeScrollEvent }) => void;
  };
  /** The props of the scroll view's `ScrollContent`. */
  contentProps: FieldScroller & { ref: RefObject<ViewElement | null> };
}

/** Keeps the active field visible when the keyboard shrinks the viewport, which iOS does not do. */
export function useFormScroll<ScrollView extends Scrollable>(): FormScroll<ScrollView> {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<ViewElement>(null);
  const activeFieldRef = useRef<ViewElement>(null);
  const viewportRef = useRef({ top: 0, height: Infinity });
  const hasScrolledInFrameRef = useRef(false);

  const scrollToActiveField = useCallback(() => {
    if (!contentRef.current) return;
    activeFieldRef.current?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const viewport = viewportRef.current;
      const y = Math.min(top, top + height + SPACING.md - viewport.height);
      if (y > viewport.top) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }, []);

  const registerActiveField = useCallback(
    (field: ViewElement) => {
      activeFieldRef.current = field;
      scrollToActiveField();
      return () => {
        if (activeFieldRef.current === field) activeFieldRef.current = null;
      };
    },
    [scrollToActiveField],
  );

  const scrollToError = useCallback((field: ViewElement) => {
    // Of several errors that appear together, the first one is shown.
    if (hasScrolledInFrameRef.current || !contentRef.current) return;
    hasScrolledInFrameRef.current = true;
    requestAnimationFrame(() => (hasScrolledInFrameRef.current = false));
    field.measureLayout(contentRef.current, (_x, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(top - SPACING.xl, 0), animated: true }),
    );
  }, []);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      keyboardShouldPersistTaps: 'handled',
      onLayout({ nativeEvent }) {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToActiveField();
      },
      onScroll({ nativeEvent }) {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      },
    },
    contentProps: { ref: contentRef, scrollToError, registerActiveField },
  };
}
