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
