import * as v from 'valibot';

/** Returns null when `json` is malformed or its value does not match `schema`. */
export function parseStoredJson<Output>(
  schema: v.GenericSchema<unknown, Output>,
  json: string | null | undefined,
): Output | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : null;
}
