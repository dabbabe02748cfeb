import { pieceSuggestionSchema, type PieceSuggestion } from '@hemlore/contract';

export const SUGGESTED_FIELD_NAMES = pieceSuggestionSchema.keyof().options;

export type SuggestedValues = { [Name in keyof PieceSuggestion]?: NonNullable<PieceSuggestion[Name]> };
type FieldValue = string | readonly string[] | null | undefined;

function isBlank(value: FieldValue): boolean {
  return [value ?? ''].flat().every((text) => text.trim() === '');
}

/** Returns the suggested values for the fields that are present in `values` and still blank. */
export function selectApplicableSuggestions(
  values: { [Name in keyof PieceSuggestion]?: FieldValue },
  suggestion: PieceSuggestion,
): SuggestedValues {
  const names = SUGGESTED_FIELD_NAMES.filter(
    (name) => name in values && isBlank(values[name]) && !isBlank(suggestion[name]),
  );
  return Object.fromEntries(names.map((name) => [name, suggestion[name]]));
}
