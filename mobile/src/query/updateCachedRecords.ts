import { matchQuery, type QueryClient } from '@tanstack/react-query';
import { queryKeys } from './queryKeys';

/** Applies `update` to each matching record, at any depth, in every cached query outside the closet. */
export function updateCachedRecords<CachedRecord extends object>(
  queryClient: QueryClient,
  isMatch: (value: object) => value is CachedRecord,
  update: (record: CachedRecord) => CachedRecord,
): void {
  function updateValue(value: unknown): unknown {
    if (typeof value !== 'object' || value === null) return value;
    if (isMatch(value)) return update(value);
    const changedProperties = Object.entries(value).flatMap(([key, child]) => {
      const updatedChild = updateValue(child);
      return updatedChild === child ? [] : [[key, updatedChild]];
    });
    if (changedProperties.length === 0) return value;
    return Object.assign(Array.isArray(value) ? [] : {}, value, Object.fromEntries(changedProperties));
  }

  queryClient.setQueriesData(
    { predicate: (query) => !matchQuery({ queryKey: queryKeys.closet }, query) },
    (data: unknown) => {
      const updatedData = updateValue(data);
      // Returning `undefined` skips a query; returning its data would mark it as fresh.
      return updatedData === data ? undefined : updatedData;
    },
  );
}
