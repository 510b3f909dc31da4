import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Divider } from './Divider.tsx';
import { SPACING } from './tokens.ts';

const CONTENT_STYLE = { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md };

// By default FlashList keeps the scroll position, which hides a row that is added at the top.
const SCROLL_POSITION_OPTIONS = { disabled: true };

/** A history of any length, for a screen with `isScrollable={false}`. */
export function VirtualList<Item>(listProps: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      ItemSeparatorComponent={Divider}
      maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
