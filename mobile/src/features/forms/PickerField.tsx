import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import {
  AppText,
  Field,
  Touchable,
  useColors,
  useInputBoxStyle,
  type FieldProps,
} from '../../design/index.ts';
import type { DateTimePickerProps } from '../../services/dateTimePicker/DateTimePicker.ts';
import { useServices } from '../../services/ServicesContext.ts';

interface PickerFieldProps extends FieldProps, Omit<DateTimePickerProps, 'onClose'> {
  valueText: string;
}

/** Shows `valueText`, and opens the system picker when pressed. */
export function PickerField({
  label,
  hint,
  error,
  valueText,
  ...pickerProps
}: PickerFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError: Boolean(error), isActive: isOpen });
  const Icon = pickerProps.mode === 'date' ? Calendar : Clock;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} hint={hint} error={error} isActive={isOpen}>
      <Touchable
        label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={boxStyle}
      >
        <AppText style={{ flex: 1 }}>{valueText}</AppText>
        <Icon size={20} color={colors.mutedText} />
      </Touchable>
      {isOpen && <DateTimePicker label={label} onClose={() => setIsOpen(false)} {...pickerProps} />}
    </Field>
  );
}
