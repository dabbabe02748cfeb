/** Collects the values of a statement whose conditions vary. */
export interface ParameterList {
  values: unknown[];
  /**
   * Returns the SQL that reads `value`. The subquery hides the value from the planner, so a prepared statement
   * settles on one generic plan instead of being planned again on each call.
   */
  add(value: unknown, sqlType: string): string;
}

export function createParameterList(initialValues: unknown[]): ParameterList {
  const values = [...initialValues];
  return { values, add: (value, sqlType) => `(SELECT $${values.push(value)}::${sqlType})` };
}

/**
 * Makes the planner assume that half of the rows meet `condition`. When it expects only one, it sorts the whole
 * list instead of reading an index in order until the page is full.
 */
export function hideSelectivity(condition: string): string {
  return `coalesce(${condition}, false)`;
}
