import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from './DateTimePicker.ts';

function InlinePicker({
  label,
  onChange,
  onClose,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  return (
    <SystemPicker
      {...pickerProps}
      accessibilityLabel={label}
      display="spinner"
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

// Android has no combined mode, so `datetime` opens the date dialog and then the time dialog.
function DialogPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const openFirstDialog = useEffectEvent(() => {
    function submitValue(selectedValue: Date): void {
      onChange(selectedValue);
      onClose();
    }

    function openTimeDialog(initialValue: Date): void {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: initialValue,
        onDismiss: onClose,
        onValueChange: (_event, time) => submitValue(time),
      });
    }

    if (mode === 'time') {
      openTimeDialog(value);
      return;
    }
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onDismiss: onClose,
      onValueChange: (_event, date) => (mode === 'date' ? submitValue(date) : openTimeDialog(date)),
    });
  });

  useEffect(() => openFirstDialog(), []);
  return null;
}

export const NativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android' ? DialogPicker : InlinePicker;
