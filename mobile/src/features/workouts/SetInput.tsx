import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONTS, SPACING, TEXT_STYLES, useColors, useInputBoxStyle } from '../../design/index.ts';

interface SetInputProps extends TextInputProps {
  /** For screen readers. Sighted users read the column heading. */
  label: string;
  hasError: boolean;
}

export function SetInput({ label, hasError, ...inputProps }: SetInputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError, isActive: isFocused });
  return (
    <TextInput
      aria-label={label}
      selectTextOnFocus
      maxFontSizeMultiplier={1.5}
      placeholderTextColor={colors.mutedText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        boxStyle,
        styles.input,
        { color: colors.text, fontFamily: inputProps.value ? FONTS.bold : FONTS.regular },
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: SPACING.xs,
    textAlign: 'center',
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
