import {
  createEmptyFoodDraft,
  formatFoodSummary,
  MAX_FOODS_PER_MEAL,
  sumFoodTexts,
  toFoodText,
} from '@evenstep/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { AppText, Banner, Button, Caption, Row } from '../../../design/index.ts';
import { useServices } from '../../../services/ServicesContext.ts';
import { FormRecordTimeField, useAsyncAction } from '../../forms/index.ts';
import { goBack, StackScreen, useDiscardGuard } from '../../navigation/index.ts';
import { returnToTabs } from '../mealRoutes.ts';
import { SavedMealImage, UnsavedMealImage } from '../photos/MealImage.tsx';
import { DeleteMealButton } from './DeleteMealButton.tsx';
import { FoodCard } from './FoodCard.tsx';
import { useMealForm, type MealEditorInput, type MealForm } from './useMealForm.ts';
import { useSaveMeal } from './useSaveMeal.ts';

function MealTotal({ control }: Pick<MealForm, 'control'>): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const totals = sumFoodTexts(useWatch({ control, name: 'foods' }), decimalSeparator);
  return (
    <Row accessible wrap justify="center">
      <Caption>Total</Caption>
      <AppText variant="captionStrong">{formatFoodSummary(totals)}</AppText>
    </Row>
  );
}

/** The last step of every logging method, and the screen that edits a saved meal. */
export function MealEditor(input: MealEditorInput): ReactNode {
  const { method, photo, notice, editedMeal } = input;
  const { decimalSeparator } = useServices().locale;
  const form = useMealForm(input);
  const { control, formState } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'foods' });
  const hasUnsavedDraft = !editedMeal && method !== 'manual';
  const leaveScreen = useDiscardGuard(formState.isDirty || hasUnsavedDraft);
  const saveMeal = useSaveMeal(input);

  const submission = useAsyncAction(
    form.handleSubmit((values) => {
      if (saveMeal(values)) leaveScreen(editedMeal ? goBack : returnToTabs);
    }),
  );

  const footer = (
    <>
      <Banner tone="danger" message={submission.errorMessage} />
      <MealTotal control={control} />
      <Button label="Save meal" onPress={submission.run} />
    </>
  );

  return (
    <StackScreen title={editedMeal ? 'Edit meal' : 'New meal'} footer={footer}>
      {photo && <UnsavedMealImage photo={photo} />}
      {editedMeal?.photoPath ? <SavedMealImage photoPath={editedMeal.photoPath} /> : null}
      <Banner tone="info" message={notice} />
      {fields.map(({ id }, index) => (
        <FoodCard
          key={id}
          form={form}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : null}
        />
      ))}
      {fields.length < MAX_FOODS_PER_MEAL && (
        <Button
          variant="outlined"
          label="Add another food"
          Icon={Plus}
          onPress={() => append(toFoodText(createEmptyFoodDraft(), decimalSeparator))}
        />
      )}
      <FormRecordTimeField control={control} name="time" label="Time" />
      {editedMeal && <DeleteMealButton mealId={editedMeal.id} onDeleted={leaveScreen} />}
    </StackScreen>
  );
}
