// Stored values are checked by hand, because loading Zod takes a sixth of a cold start.

export type Shape<Value> = (value: unknown) => value is Value

export const isText = (value: unknown) => typeof value === 'string'
export const isInteger = (value: unknown): value is number => Number.isInteger(value)
export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null

/** An object whose named fields pass their checks. */
export function shaped<Value>(fields: { [Field in keyof Value]?: (value: unknown) => boolean }) {
  const checks = Object.entries(fields) as [string, (value: unknown) => boolean][]
  return (value: unknown): value is Value =>
    isObject(value) && checks.every(([field, check]) => check(value[field]))
}
