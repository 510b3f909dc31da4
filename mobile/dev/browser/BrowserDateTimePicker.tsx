import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker/DateTimePicker.ts';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { type, pattern } = INPUTS[mode];
  return (
    <input
      aria-label={`${label} picker`}
      type={type}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) => {
        const date = parse(target.value, pattern, value);
        if (isValid(date)) onChange(date);
      }}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}
