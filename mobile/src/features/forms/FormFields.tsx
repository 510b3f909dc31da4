import { MAX_NOTE_LENGTH } from '@evenstep/core';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import {
  ChipGroup,
  MultiChipGroup,
  TextField,
  type ChipGroupProps,
  type TextFieldProps,
} from '../../design/index.ts';

export interface ControlProps<
  Values extends FieldValues,
  Name extends FieldPath<Values> = FieldPath<Values>,
> {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- a field does not depend on the form's output type.
  control: Control<Values, unknown, any>;
  name: Name;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: ControlProps<Values> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

/** Keeps the typed text; the form's schema converts it on save. */
export function FormNumberField<Values extends FieldValues>(
  props: ControlProps<Values> & TextFieldProps,
): ReactNode {
  return <FormTextField inputMode="decimal" {...props} />;
}

/** Has no `maxLength`, which would cut pasted text without a message. */
export function FormNoteField<Values extends FieldValues>(
  props: ControlProps<Values> & Partial<TextFieldProps>,
): ReactNode {
  const characterCount: number =
    useController({ control: props.control, name: props.name }).field.value?.length ?? 0;
  const hint =
    characterCount > MAX_NOTE_LENGTH * 0.8
      ? `${characterCount} of ${MAX_NOTE_LENGTH} characters`
      : undefined;
  return <FormTextField label="Note (optional)" multiline hint={hint} {...props} />;
}

export function FormChipGroup<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  ...groupProps
}: ControlProps<Values, Name> & ChipGroupProps<FieldPathValue<Values, Name>>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipGroup
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...groupProps}
    />
  );
}

export function FormMultiChipGroup<Values extends FieldValues, Value>({
  control,
  name,
  ...groupProps
}: ControlProps<Values> & ChipGroupProps<Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <MultiChipGroup
      values={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...groupProps}
    />
  );
}
