export { FormDateField, FormRecordTimeField, FormTimeField } from './DateTimeFields.tsx';
export { DeleteButton } from './DeleteButton.tsx';
export {
  FormChipGroup,
  FormMultiChipGroup,
  FormNoteField,
  FormNumberField,
  FormTextField,
  type ControlProps,
} from './FormFields.tsx';
export { useAsyncAction, type AsyncAction } from './useAsyncAction.ts';
export { useRecordId } from './useRecordId.ts';
