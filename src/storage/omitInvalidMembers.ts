import type { z } from 'zod';

/**
 * Removes each element or property of `value` that `error` names. A removed property takes its
 * value from `defaultValue`, if that has one. The result must be validated again.
 */
export function omitInvalidMembers(
  value: unknown,
  error: z.ZodError,
  defaultValue: object,
): unknown {
  if (error.issues.some(({ path }) => path.length === 0)) return value;
  const invalidKeys = new Set(error.issues.map(({ path }) => path[0]));
  if (Array.isArray(value)) return value.filter((_element, index) => !invalidKeys.has(index));
  const validEntries = Object.entries(value as object).filter(([key]) => !invalidKeys.has(key));
  return { ...defaultValue, ...Object.fromEntries(validEntries) };
}
