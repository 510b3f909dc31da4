import {
  formatDate,
  getDeviceDate,
  getDeviceTime,
  MIN_RECORD_DATE,
  setWallClock,
  toDeviceDateTime,
  toWallClock,
  type LocalDate,
  type LocalTime,
  type RecordTime,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../design/index.ts';
import { useTimeFormat, useToday } from '../time/index.ts';
import type { ControlProps } from './FormFields.tsx';
import { PickerField } from './PickerField.tsx';

interface DateBounds {
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

function toPickerBounds({ minimumDate = MIN_RECORD_DATE, maximumDate }: DateBounds): {
  minimumDate: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: toDeviceDateTime(minimumDate, '00:00'),
    // The system picker throws when the maximum is before the minimum.
    maximumDate:
      maximumDate && maximumDate >= minimumDate
        ? toDeviceDateTime(maximumDate, '23:59')
        : undefined,
  };
}

/** The field's value is a `LocalDate`. */
export function FormDateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...bounds
}: ControlProps<Values> & FieldProps & DateBounds): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const date: LocalDate = field.value;
  return (
    <PickerField
      mode="date"
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      value={toDeviceDateTime(date, '12:00')}
      valueText={formatDate(date, 'shortWeekdayYear')}
      onChange={(value) => field.onChange(getDeviceDate(value))}
      {...toPickerBounds(bounds)}
    />
  );
}

/** The field's value is a `LocalTime`. */
export function FormTimeField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: ControlProps<Values> & FieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { formatClockTime } = useTimeFormat();
  const time: LocalTime = field.value;
  return (
    <PickerField
      mode="time"
      error={fieldState.error?.message}
      value={toDeviceDateTime(useToday(), time)}
      valueText={formatClockTime(time)}
      onChange={(value) => field.onChange(getDeviceTime(value))}
      {...fieldProps}
    />
  );
}

/** The field's value is a `RecordTime`. Validate it with `createPastTimeSchema`. */
export function FormRecordTimeField<Values extends FieldValues>({
  control,
  name,
  onTimeChange,
  ...fieldProps
}: ControlProps<Values> & FieldProps & { onTimeChange?: (time: RecordTime) => void }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { formatDayAndTime } = useTimeFormat();
  const time: RecordTime = field.value;

  function changeTime(wallClock: Date): void {
    const nextTime = setWallClock(time, wallClock);
    field.onChange(nextTime);
    onTimeChange?.(nextTime);
  }

  return (
    <PickerField
      mode="datetime"
      error={fieldState.error?.message}
      value={toWallClock(time)}
      valueText={formatDayAndTime(time.instant, time.utcOffsetMinutes)}
      onChange={changeTime}
      {...toPickerBounds({ maximumDate: useToday() })}
      {...fieldProps}
    />
  );
}
