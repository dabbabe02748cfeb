import { PIECE_FIELD_DEFAULTS, type Category, type PieceFields, type PieceSuggestion } from '@hemlore/contract';
import { shallowEqual } from 'react-redux';
import { capitalizeText } from '../../format/labels';
import type { LocalPhoto } from '../../platform/platformServices';
import type { NewPiece } from '../../sync/closetTypes';
import {
  selectApplicableSuggestions,
  SUGGESTED_FIELD_NAMES,
  type SuggestedValues,
} from '../autofill/selectApplicableSuggestions';

/** A blank `name` takes the default name, and an absent `visibility` takes the account's default. */
export type DraftFields = Pick<PieceFields, 'name' | 'colours' | 'brand' | 'size' | 'season' | 'tags' | 'inRotation'> &
  Partial<Pick<PieceFields, 'category' | 'visibility'>>;

export interface PieceDraft {
  /** Becomes the id of the piece, so that a repeated save creates it once. */
  id: string;
  photo: LocalPhoto;
  fields: DraftFields;
  /** The values that Autofill wrote. Absent until Autofill has answered for this draft. */
  suggestedValues?: SuggestedValues;
}

/** Tags change by difference, so that an edit of several drafts keeps the tags that they do not share. */
export interface DraftEdit extends Partial<Omit<DraftFields, 'tags'>> {
  addedTags?: string[];
  removedTags?: string[];
}

const { colours, brand, size, season, tags, inRotation } = PIECE_FIELD_DEFAULTS;
const BLANK_FIELDS: DraftFields = { name: '', colours, brand, size, season, tags, inRotation };

/** The suggestions that follow from the recognized type of garment, and are wrong when its category is wrong. */
const CATEGORY_DEPENDENT_FIELD_NAMES = ['name', 'tags', 'season'] as const;

const CATEGORY_NOUNS: Partial<Record<Category, string>> = { bottom: 'bottoms', other: 'piece' };

export function createDraft(id: string, photo: LocalPhoto): PieceDraft {
  return { id, photo, fields: BLANK_FIELDS };
}

export function getDefaultName(fields: Pick<DraftFields, 'category' | 'colours'>): string {
  const category = fields.category ?? 'other';
  const noun = CATEGORY_NOUNS[category] ?? category;
  const adjective = fields.colours[0] ?? (category === 'other' ? 'new' : undefined);
  return capitalizeText(adjective ? `${adjective} ${noun}` : noun);
}

export function getDraftName({ fields }: PieceDraft): string {
  return fields.name || getDefaultName(fields);
}

function isValueSuggested({ fields, suggestedValues = {} }: PieceDraft, fieldName: keyof SuggestedValues): boolean {
  return fieldName in suggestedValues && shallowEqual(suggestedValues[fieldName], fields[fieldName]);
}

export function hasSuggestedValues(draft: PieceDraft): boolean {
  return SUGGESTED_FIELD_NAMES.some((fieldName) => isValueSuggested(draft, fieldName));
}

function pickBlankFields(fieldNames: readonly (keyof DraftFields)[]): Partial<DraftFields> {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, BLANK_FIELDS[fieldName]]));
}

/** Fills only blank fields. */
export function applySuggestion(draft: PieceDraft, suggestion: PieceSuggestion): PieceDraft {
  const { category } = draft.fields;
  const isContradicted = category !== undefined && category !== suggestion.category;
  const usableSuggestion = { ...suggestion, ...pickBlankFields(isContradicted ? CATEGORY_DEPENDENT_FIELD_NAMES : []) };
  const suggestedValues =
    suggestion.category === null ? {} : selectApplicableSuggestions({ ...draft.fields, category }, usableSuggestion);
  return { ...draft, fields: { ...draft.fields, ...suggestedValues }, suggestedValues };
}

/** Correcting a category also clears the unedited suggestions that depended on the previous one. */
export function categorizeDraft(draft: PieceDraft, category: Category): PieceDraft {
  if (draft.fields.category === category) return draft;
  const staleFieldNames = CATEGORY_DEPENDENT_FIELD_NAMES.filter((fieldName) => isValueSuggested(draft, fieldName));
  return { ...draft, fields: { ...draft.fields, ...pickBlankFields(staleFieldNames), category } };
}

export function editDraft(draft: PieceDraft, { addedTags = [], removedTags = [], ...changes }: DraftEdit): PieceDraft {
  const keptTags = draft.fields.tags.filter((tag) => !removedTags.includes(tag));
  return { ...draft, fields: { ...draft.fields, ...changes, tags: [...new Set([...keptTags, ...addedTags])] } };
}

/** Returns the values on which all of `fieldSets` agree, and the tags that they share. Other fields are blank. */
export function getCommonFields(fieldSets: readonly DraftFields[]): DraftFields {
  const [firstFields = BLANK_FIELDS] = fieldSets;
  const commonEntries = Object.entries(firstFields).filter(([fieldName, value]) =>
    fieldSets.every((fields) => shallowEqual(fields[fieldName as keyof DraftFields], value)),
  );
  const commonTags = firstFields.tags.filter((tag) => fieldSets.every((fields) => fields.tags.includes(tag)));
  return { ...BLANK_FIELDS, ...Object.fromEntries(commonEntries), tags: commonTags };
}

/** Converts the drafts that have a category. The others cannot be saved yet. */
export function listNewPieces(drafts: readonly PieceDraft[]): NewPiece[] {
  return drafts.flatMap((draft) => {
    const { id, photo, fields } = draft;
    return fields.category ? { ...fields, id, photo, category: fields.category, name: getDraftName(draft) } : [];
  });
}
