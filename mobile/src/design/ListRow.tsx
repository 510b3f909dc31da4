import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { AppText, Caption } from './AppText.tsx';
import { Column, Row } from './Flex.tsx';
import { IconTile } from './IconTile.tsx';
import { SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';
import { useColors } from './useColors.ts';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Short text at the end of the row. */
  value?: string | null;
  Icon?: LucideIcon;
  /** A control at the end of a row that has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  value,
  Icon,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const content = (
    <Row style={{ minHeight: 52, paddingVertical: SPACING.sm }}>
      {Icon && <IconTile Icon={Icon} />}
      <Column grow gap="none">
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
      {value ? (
        <Caption align="right" style={{ maxWidth: '45%' }}>
          {value}
        </Caption>
      ) : null}
      {trailing}
      {onPress && <ChevronRight size={18} color={colors.mutedText} />}
    </Row>
  );
  if (!onPress) return content;

  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={() => void onPress()}>
      {content}
    </Touchable>
  );
}
