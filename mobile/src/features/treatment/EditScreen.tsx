import type { RecordWrite } from '@evenstep/core';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Banner, Button } from '../../design/index.ts';
import { useAsyncAction } from '../forms/index.ts';
import { StackScreen, useDiscardGuard } from '../navigation/index.ts';
import { useWriteRecords } from '../session/index.ts';

interface EditScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolves to null when the user cancels a confirmation. */
  getWrites: (output: Output) => RecordWrite[] | Promise<RecordWrite[] | null>;
  renderRemoval?: (onRemoved: () => void) => ReactNode;
  /** Replaces Save while a nested form is open, whose input a save would lose. */
  nestedAction?: ReactNode;
}

/** A form that saves one treatment edit in one transaction and then closes. */
export function EditScreen<Values extends FieldValues, Output>({
  title,
  form,
  getWrites,
  renderRemoval,
  nestedAction,
  children,
}: EditScreenProps<Values, Output>): ReactNode {
  const writeRecords = useWriteRecords();
  const leaveScreen = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const [isSaved, setIsSaved] = useState(false);
  const submission = useAsyncAction<[]>(
    form.handleSubmit(async (output) => {
      const writes = await getWrites(output);
      if (!writes || !writeRecords(writes)) return;
      setIsSaved(true);
      leaveScreen();
    }),
  );

  const footer = (
    <>
      <Banner tone="danger" message={submission.errorMessage} />
      {nestedAction || <Button label="Save" isDisabled={isSaved} onPress={submission.run} />}
    </>
  );
  return (
    <StackScreen title={title} footer={footer}>
      <FormProvider {...form}>{children}</FormProvider>
      {renderRemoval?.(() => leaveScreen())}
    </StackScreen>
  );
}
