import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText.tsx';
import { FONTS, RADIUS, SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';
import { useColors } from './useColors.ts';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel,
  role,
  isSelected,
  onPress,
}: ChipProps): ReactNode {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, colorStyle]}
    >
      <AppText color={isSelected ? 'onPrimary' : 'text'} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 54,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { fontFamily: FONTS.semibold, fontSize: 15 },
});
