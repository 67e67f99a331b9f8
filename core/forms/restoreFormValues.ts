import type { ZodType } from 'zod';

/**
 * Returns `initialValues` with each of `storedValues` that `schema` accepts. An earlier version of
 * the app can have stored them, and one outdated field must not discard the others.
 */
export function restoreFormValues<Values extends object>(
  schema: ZodType<Values>,
  initialValues: Values,
  storedValues: object,
): Values {
  let values = initialValues;
  for (const [fieldName, value] of Object.entries(storedValues) as [string, unknown][]) {
    values = schema.safeParse({ ...values, [fieldName]: value }).data ?? values;
  }
  return values;
}
