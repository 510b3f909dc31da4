import type { PropsWithChildren, ReactNode } from 'react';
import { AppText, Card, Column, DividedList, SPACING } from '../../design/index.ts';

/** A card of rows under a small heading. */
export function MenuSection({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <Column>
      {title ? (
        <AppText
          role="heading"
          variant="captionStrong"
          color="mutedText"
          style={{ paddingHorizontal: SPACING.md }}
        >
          {title}
        </AppText>
      ) : null}
      <Card style={{ paddingVertical: SPACING.xs }}>
        <DividedList>{children}</DividedList>
      </Card>
    </Column>
  );
}
