import { shallowEqual } from 'react-redux';

/** Returns the entries of `fields` that differ from `initialFields`. Lists compare by their items, in order. */
export function pickChangedFields<Fields extends object>(
  initialFields: NoInfer<Partial<Record<keyof Fields, unknown>>>,
  fields: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in fields) {
    if (!shallowEqual(initialFields[name], fields[name])) changes[name] = fields[name];
  }
  return changes;
}
