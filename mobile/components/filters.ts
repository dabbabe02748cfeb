import { CATEGORY_LABELS, COLOUR_LABELS, SEASON_LABELS } from '../src/format/labels';
import type { SelectOption } from './ui/OptionsSheet';
import type { StatusViewProps } from './ui/StatusView';

export function createOptions<Value extends string>(labels: Record<Value, string>): SelectOption<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export const CATEGORY_OPTIONS = createOptions(CATEGORY_LABELS);
export const COLOUR_OPTIONS = createOptions(COLOUR_LABELS).map((option) => ({ ...option, colour: option.value }));
export const SEASON_OPTIONS = createOptions(SEASON_LABELS);

export function hasActiveFilters(filters: Partial<Record<string, readonly string[]>>): boolean {
  return Object.values(filters).some((values) => values?.length);
}

export function createNoMatchesState(message: string, onClearFilters: () => void): StatusViewProps {
  return {
    icon: 'funnel-outline',
    title: 'No pieces match',
    message,
    action: { label: 'Clear filters', onPress: onClearFilters },
  };
}
