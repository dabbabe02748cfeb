import {
  CATEGORIES,
  COLOURS,
  LIFECYCLE_STATUSES,
  SEASONS,
  THEME_NAMES,
  VISIBILITIES,
  type Category,
} from '@hemlore/contract';

type OptionalText = string | false | null | undefined;

export const NO_BREAK_SPACE = '\u00A0';

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createLabels<Value extends string>(values: readonly Value[]): Record<Value, string> {
  return Object.fromEntries(values.map((value) => [value, capitalizeText(value)])) as Record<Value, string>;
}

export const CATEGORY_LABELS = createLabels(CATEGORIES);
export const COLOUR_LABELS = createLabels(COLOURS);
export const SEASON_LABELS = createLabels(SEASONS);
export const VISIBILITY_LABELS = createLabels(VISIBILITIES);
export const LIFECYCLE_STATUS_LABELS = createLabels(LIFECYCLE_STATUSES);
export const THEME_LABELS = createLabels(THEME_NAMES);

export const CATEGORY_PLURAL_LABELS: Record<Category, string> = {
  ...CATEGORY_LABELS,
  top: 'Tops',
  bottom: 'Bottoms',
  dress: 'Dresses',
  bag: 'Bags',
  accessory: 'Accessories',
};

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` with commas, at which a screen reader pauses. */
export function joinAccessibleName(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
