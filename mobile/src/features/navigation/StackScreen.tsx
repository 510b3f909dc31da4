import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { AppText, IconButton, Row, Screen, SPACING, type ScreenProps } from '../../design/index.ts';
import { goBack } from './goBack.ts';

interface StackScreenProps extends Omit<ScreenProps, 'header' | 'hasTabBar'> {
  title: string;
  /** One action at the end of the header. */
  trailing?: ReactNode;
  onBack?: () => void;
}

/** A pushed screen, with a title and a Back button. */
export function StackScreen({
  title,
  trailing,
  onBack = goBack,
  ...screenProps
}: StackScreenProps): ReactNode {
  const header = (
    <Row gap="xs" style={{ padding: SPACING.sm, paddingRight: SPACING.md }}>
      <IconButton label="Back" Icon={ArrowLeft} onPress={onBack} />
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={{ flex: 1 }}
      >
        {title}
      </AppText>
      {trailing}
    </Row>
  );
  return <Screen header={header} {...screenProps} />;
}
