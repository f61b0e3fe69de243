import { parseArgs } from 'node:util';

import { z } from 'zod';

/** A decimal number from `min` to `max`, given as text. */
export function createNumberSchema(min: number, max: number): z.ZodType<number, string> {
  const error = `must be a number from ${min} to ${max}`;
  return z
    .string({ error })
    .trim()
    .min(1, { error })
    .transform(Number)
    .pipe(z.number({ error }).min(min, { error }).max(max, { error }));
}

const TIME_ERROR = 'must be an ISO 8601 time with a zone, such as 2027-01-10T09:00Z';

/** An ISO 8601 instant, or a date, which means 00:00 UTC. Yields epoch milliseconds. */
export const timeSchema = z
  .union(
    [
      z.iso.datetime({ offset: true }),
      z.iso.datetime({ offset: true, precision: -1 }),
      z.iso.date(),
    ],
    { error: TIME_ERROR },
  )
  .transform(Date.parse);

export const latSchema = createNumberSchema(-90, 90);
export const lonSchema = createNumberSchema(-180, 180);

/** Parses `--name value` options, one for each key of `schema`. Throws on the first invalid one. */
export function parseOptions<Schema extends z.ZodObject>(
  args: string[],
  schema: Schema,
): z.output<Schema> {
  const names = Object.keys(schema.shape);
  const options = Object.fromEntries(names.map((name) => [name, { type: 'string' as const }]));
  const { values } = parseArgs({ args, options });
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const [{ path, message }] = result.error.issues;
  const name = String(path[0]);
  throw new Error(
    name in values ? `--${name} ${message}; received "${values[name]}".` : `--${name} is required.`,
  );
}
