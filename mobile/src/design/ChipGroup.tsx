import type { ReactNode } from 'react';
import { Chip } from './Chip.tsx';
import { Field, type FieldProps } from './Field.tsx';
import { Row } from './Flex.tsx';

interface ChipOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

export interface ChipGroupProps<Value> extends FieldProps {
  options: readonly ChipOption<Value>[];
}

/** Returns one option for each key of `labels`, in key order. */
export function toChipOptions<Value extends string>(
  labels: Record<Value, string>,
): ChipOption<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** Selects one value. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChipGroupProps<Value> & { value: Value | null; onChange: (value: Value) => void }): ReactNode {
  return (
    <Field {...fieldProps}>
      <Row wrap role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            {...option}
            role="radio"
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** Selects any number of values, and reports them in option order. */
export function MultiChipGroup<Value>({
  options,
  values,
  onChange,
  ...fieldProps
}: ChipGroupProps<Value> & {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}): ReactNode {
  function toggleValue(toggledValue: Value): void {
    const allValues = options.map((option) => option.value);
    onChange(
      allValues.filter((value) =>
        value === toggledValue ? !values.includes(value) : values.includes(value),
      ),
    );
  }

  return (
    <Field {...fieldProps}>
      <Row wrap>
        {options.map((option) => (
          <Chip
            key={option.label}
            {...option}
            role="checkbox"
            isSelected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
