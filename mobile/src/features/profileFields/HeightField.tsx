import type { HeightText, UnitSystem } from '@evenstep/core';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Column, Row, TextField } from '../../design/index.ts';

/** Edits `height` of the enclosing `FormProvider`; see `createHeightSchema`. */
export function HeightField({ unitSystem }: { unitSystem: UnitSystem }): ReactNode {
  const { control } = useFormContext<{ height: HeightText }>();
  const { field, fieldState } = useController({ control, name: 'height' });
  const error = fieldState.error?.message;

  function bindPart(part: keyof HeightText): {
    value: string;
    onChangeText: (text: string) => void;
  } {
    return {
      value: field.value[part],
      onChangeText: (text) => field.onChange({ ...field.value, [part]: text }),
    };
  }

  if (unitSystem === 'metric')
    return (
      <TextField
        label="Height"
        unit="cm"
        inputMode="decimal"
        error={error}
        {...bindPart('centimeters')}
      />
    );
  return (
    <Row align="flex-start">
      <Column grow>
        <TextField
          label="Height"
          unit="ft"
          inputMode="numeric"
          error={error}
          {...bindPart('feet')}
        />
      </Column>
      <Column grow>
        <TextField label="Inches" unit="in" inputMode="decimal" {...bindPart('inches')} />
      </Column>
    </Row>
  );
}
