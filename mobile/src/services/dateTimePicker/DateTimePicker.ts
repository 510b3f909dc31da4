import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  /** Called when a modal picker is dismissed. An inline picker stays until it is unmounted. */
  onClose: () => void;
}

/** The system picker. It is visible while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
