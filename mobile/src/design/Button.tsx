import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from './AppText.tsx';
import { RADIUS, SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';
import { useColors } from './useColors.ts';

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers when the visible text is ambiguous, such as "Add". */
  accessibilityLabel?: string;
  onPress: () => unknown;
  variant?: 'filled' | 'outlined' | 'text';
  tone?: 'primary' | 'danger';
  Icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the free width of a row. */
  grow?: boolean;
}

export function Button({
  variant = 'filled',
  tone = 'primary',
  Icon,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const contentColor = variant === 'filled' ? 'onPrimary' : tone;
  return (
    <Touchable
      label={props.accessibilityLabel ?? props.label}
      aria-busy={props.isBusy}
      disabled={props.isDisabled || props.isBusy}
      onPress={() => void props.onPress()}
      style={[
        styles.content,
        variant !== 'text' && [styles.pill, { borderColor: colors[tone] }],
        variant === 'filled' && { backgroundColor: colors[tone] },
        props.grow && { flexGrow: 1 },
      ]}
    >
      {props.isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {Icon && !props.isBusy && <Icon size={18} color={colors[contentColor]} />}
      <AppText variant="bodyStrong" color={contentColor} align="center">
        {props.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  pill: {
    minHeight: 50,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
