/** Returns the rows of the plan tables, by table name. */
export function createSamplePlanTables(): Record<string, object[]> {
  return {};
}
