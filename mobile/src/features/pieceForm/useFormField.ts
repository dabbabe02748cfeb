import { use } from 'react';
import { useController, type FieldError } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import type { PieceFormValues } from './pieceFormValues';
import { SuggestedValuesContext } from './SuggestedValuesContext';

/** The error of a list field is a sparse array when its items are invalid. */
function getFirstMessage(error: FieldError | FieldError[] | undefined): string | undefined {
  return [error].flat().find(Boolean)?.message;
}

/** Binds the field `name` of the enclosing `FormProvider`. */
export function useFormField<Name extends keyof PieceFormValues>(name: Name) {
  const { field, fieldState } = useController<PieceFormValues, Name>({ name });
  const { value, onChange, ref: registerFocusTarget } = field;
  const suggestedValue = use(SuggestedValuesContext)[name];
  return {
    value,
    onChange,
    registerFocusTarget,
    error: getFirstMessage(fieldState.error),
    isSuggested: suggestedValue !== undefined && shallowEqual(suggestedValue, value),
  };
}
