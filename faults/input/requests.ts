import { randomUUID } from 'node:crypto'
import type { Schema } from './contract'

/** When the bills that requests act on first fall due. */
export const DUE_DATE = '2027-02-01'

export type Place = (string | number)[]

export interface Field {
  /** Such as `['body', 'members', 0, 'email']`. */
  place: Place
  schema: Schema
}

/** Gives a value that means something for the field of that name, if it knows one. */
export type Known = (name: string, place: Place) => unknown

const chosen = (schema: Schema): Schema => schema.anyOf?.[0] ?? schema.oneOf?.[0] ?? schema

/** Every value in a request, at any depth. */
export function fieldsOf(given: Schema, place: Place = []): Field[] {
  const schema = chosen(given)
  const { properties = {}, items } = schema
  const inside = [...Object.entries(properties), ...(items ? [[0, items] as const] : [])]
  const isValue = place.length > 1 || place[0] === 'body'
  return [
    ...(isValue ? [{ place, schema }] : []),
    ...inside.flatMap(([key, child]) => fieldsOf(child, [...place, key])),
  ]
}

const BY_FORMAT: Record<string, () => string> = {
  uuid: randomUUID,
  date: () => DUE_DATE,
  'date-time': () => '2027-01-04T12:00:00Z',
}

/** A request that should be accepted, so that one bad value in it gets as deep as it can. */
export function validValue(given: Schema, known: Known, place: Place = []): unknown {
  const schema = chosen(given)
  const { type, properties, required = [], items, format = '' } = schema
  const meaningful = known(String(place.at(-1)), place)
  if (meaningful !== undefined) return meaningful
  if (properties) {
    const isWanted = (name: string) =>
      required.includes(name) || known(name, [...place, name]) !== undefined
    const wanted = Object.entries(properties).filter(([name]) => isWanted(name))
    return Object.fromEntries(
      wanted.map(([name, one]) => [name, validValue(one, known, [...place, name])]),
    )
  }
  if (items) return [validValue(items, known, [...place, 0])]
  if (type === 'object') return {}
  if (type === 'boolean') return true
  if (type === 'integer' || type === 'number') return Math.max(schema.minimum ?? 0, 0)
  return schema.const ?? schema.enum?.[0] ?? BY_FORMAT[format]?.() ?? 'Text'
}

export function valueAt(whole: unknown, place: Place): unknown {
  return place.reduce((value, key) => Object(value)[key], whole)
}

export function withValue(whole: unknown, [key, ...rest]: Place, value: unknown): unknown {
  if (key === undefined) return value
  const copy = Array.isArray(whole)
    ? [...whole]
    : typeof key === 'number'
      ? []
      : { ...(typeof whole === 'object' && whole) }
  return Object.assign(copy, { [key]: withValue(Object(whole)[key], rest, value) })
}
