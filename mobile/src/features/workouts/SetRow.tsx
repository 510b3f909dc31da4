import {
  formatRepRange,
  getDefaultReps,
  isSetDone,
  type ExerciseTarget,
  type WorkoutText,
} from '@evenstep/core';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText, MIN_TOUCH_SIZE, RADIUS, Row, Touchable, useColors } from '../../design/index.ts';
import { SetInput } from './SetInput.tsx';

interface SetRowProps {
  target: ExerciseTarget;
  exerciseIndex: number;
  setIndex: number;
  /** Null hides the weight column. */
  weightUnit: string | null;
}

const HEADING_PROPS = {
  variant: 'captionStrong',
  align: 'center',
  maxFontSizeMultiplier: 1.3,
} as const;

export function SetHeaderRow({ weightUnit }: Pick<SetRowProps, 'weightUnit'>): ReactNode {
  return (
    <Row aria-hidden>
      <AppText {...HEADING_PROPS} style={styles.numberColumn}>
        Set
      </AppText>
      {weightUnit && (
        <AppText {...HEADING_PROPS} style={styles.inputColumn}>
          Weight ({weightUnit})
        </AppText>
      )}
      <AppText {...HEADING_PROPS} style={styles.inputColumn}>
        Reps
      </AppText>
      <AppText {...HEADING_PROPS} style={styles.checkColumn}>
        Done
      </AppText>
    </Row>
  );
}

export function SetRow({ target, exerciseIndex, setIndex, weightUnit }: SetRowProps): ReactNode {
  const colors = useColors();
  const { control, getValues, setValue } = useFormContext<WorkoutText>();
  const setsName = `exercises.${exerciseIndex}.sets` as const;
  const weight = useController({ control, name: `${setsName}.${setIndex}.weightText` });
  const reps = useController({ control, name: `${setsName}.${setIndex}.repsText` });
  const isDone = isSetDone({ repsText: reps.field.value });
  const [clearedRepsText, setClearedRepsText] = useState<string | null>(null);
  const label = `${target.plannedExercise.name}, set ${setIndex + 1}`;

  /** Also changes the later sets that have the same weight and are not done. */
  function changeWeight(text: string): void {
    const previousText = getValues(`${setsName}.${setIndex}.weightText`);
    weight.field.onChange(text);
    for (const [index, set] of getValues(setsName).entries()) {
      if (index > setIndex && !isSetDone(set) && set.weightText === previousText)
        setValue(`${setsName}.${index}.weightText`, text);
    }
  }

  function toggleDone(): void {
    if (isDone) setClearedRepsText(reps.field.value);
    reps.field.onChange(
      isDone ? '' : (clearedRepsText ?? String(getDefaultReps(target, setIndex))),
    );
  }

  return (
    <Row>
      <AppText aria-hidden color="mutedText" align="center" style={styles.numberColumn}>
        {setIndex + 1}
      </AppText>
      {weightUnit && (
        <SetInput
          label={`${label}, weight (${weightUnit})`}
          inputMode="decimal"
          value={weight.field.value}
          onChangeText={changeWeight}
          hasError={weight.fieldState.invalid}
        />
      )}
      <SetInput
        label={`${label}, reps`}
        inputMode="numeric"
        placeholder={formatRepRange(target.plannedExercise)}
        value={reps.field.value}
        onChangeText={reps.field.onChange}
        hasError={reps.fieldState.invalid}
      />
      <Touchable
        role="checkbox"
        label={`${label}, done`}
        aria-checked={isDone}
        onPress={toggleDone}
        style={[styles.check, { backgroundColor: isDone ? colors.primary : colors.background }]}
      >
        <Check size={20} color={isDone ? colors.onPrimary : colors.mutedText} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  numberColumn: { width: 30 },
  inputColumn: { flex: 1 },
  checkColumn: { width: MIN_TOUCH_SIZE },
  check: { alignItems: 'center', borderRadius: RADIUS.pill },
});
