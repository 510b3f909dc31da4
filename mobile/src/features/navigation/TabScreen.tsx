import type { ReactNode } from 'react';
import {
  AppText,
  Caption,
  Column,
  Row,
  Screen,
  SPACING,
  type ScreenProps,
} from '../../design/index.ts';
import { MenuButton } from './MenuButton.tsx';

interface TabScreenProps extends Omit<ScreenProps, 'header' | 'hasTabBar'> {
  title: string;
  subtitle?: string;
}

/** The root of a tab, with a large title and the Menu button. */
export function TabScreen({ title, subtitle, ...screenProps }: TabScreenProps): ReactNode {
  const header = (
    <Row
      style={{
        padding: SPACING.md,
        paddingLeft: SPACING.md + SPACING.xs,
        paddingRight: SPACING.sm,
        paddingBottom: SPACING.sm,
      }}
    >
      <Column grow gap="none">
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {subtitle ? <Caption numberOfLines={2}>{subtitle}</Caption> : null}
      </Column>
      <MenuButton />
    </Row>
  );
  return <Screen hasTabBar header={header} {...screenProps} />;
}
