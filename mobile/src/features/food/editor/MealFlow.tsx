import { useState, type ComponentType, type ReactNode } from 'react';
import { MealEditor } from './MealEditor.tsx';
import type { MealEditorInput } from './useMealForm.ts';

export interface InputStepProps {
  onResult: (editorInput: MealEditorInput) => void;
}

/** Shows `InputStep` until it has a result, and then the editor in the same route. */
export function MealFlow({ InputStep }: { InputStep: ComponentType<InputStepProps> }): ReactNode {
  const [editorInput, setEditorInput] = useState<MealEditorInput | null>(null);
  return editorInput ? <MealEditor {...editorInput} /> : <InputStep onResult={setEditorInput} />;
}
