import {
  createContext,
  createElement,
  use,
  useState,
  type ComponentRef,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from './AppText.tsx';
import { Field, useInputBoxStyle, type FieldProps } from './Field.tsx';
import { FONTS, TEXT_STYLES } from './tokens.ts';
import { useColors } from './useColors.ts';

type InputProps = TextInputProps & { ref?: Ref<ComponentRef<typeof TextInput>> };

export type TextInputComponent = ComponentType<InputProps>;

/** A bottom sheet provides its own input component, which moves the sheet above the keyboard. */
export const TextInputContext = createContext<TextInputComponent>(TextInput);

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'style' | 'onFocus'> {
  unit?: string;
}

export function TextField({ label, hint, error, unit, ...inputProps }: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError: Boolean(error), isActive: isFocused });
  const input = createElement(use(TextInputContext), {
    'aria-label': unit ? `${label} (${unit})` : label,
    maxFontSizeMultiplier: 2,
    placeholderTextColor: colors.mutedText,
    style: [styles.input, inputProps.multiline && styles.multiline, { color: colors.text }],
    ...inputProps,
    onFocus: () => setIsFocused(true),
    onBlur(event) {
      setIsFocused(false);
      inputProps.onBlur?.(event);
    },
  });

  return (
    <Field label={label} hint={hint} error={error} isActive={isFocused}>
      <View style={boxStyle}>
        {input}
        {unit ? (
          <AppText aria-hidden color="mutedText" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 10,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { minHeight: 68, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
});
