import fc from 'fast-check'
import type { Run } from '../support/scenario'
import { badValues, HUGE_VALUES, LONG_TEXTS, Raw } from './bad-values'
import type { Route } from './contract'
import { fieldsOf, valueAt, type Place } from './requests'

/** Values to put in a valid request, each at its place. */
export type Changes = [Place, unknown][]

const CONTENT_TYPES = ['', ';', 'text/plain', 'application/json; charset=x', 'multipart/form-data']
const AUTHORIZATIONS = ['Bearer', 'Bearer \xFF', `Bearer ${'a'.repeat(20_000)}`]

const BAD_ENVELOPES = [
  ...CONTENT_TYPES.map((type): Changes => [
    [['headers', 'content-type'], type],
    [['body'], new Raw('{"a":')],
  ]),
  ...AUTHORIZATIONS.map((header): Changes => [[['headers', 'authorization'], header]]),
]

/** Each bad value in each field by itself (the short form takes a sample), then several at once. */
export function changesFor(route: Route, valid: unknown, { short, random }: Run): Changes[] {
  const some = (all: Changes[], count: number) =>
    short ? Array.from({ length: count }, () => random.pick(all) ?? []) : all
  const envelopes = some(BAD_ENVELOPES, 2)
  const fields = fieldsOf(route.schema)
  if (fields.length === 0) return envelopes

  const small = fields.flatMap(({ schema, place }) =>
    badValues(schema, valueAt(valid, place)).map((value): Changes => [[place, value]]),
  )
  const huge = fields.flatMap(({ place }) =>
    (place[0] === 'body' ? HUGE_VALUES : LONG_TEXTS).map((value): Changes => [[place, value]]),
  )
  const arbitrary = fc.tuple(
    fc.constantFrom(...fields.map(({ place }) => place)),
    fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })),
  )
  const several = fc.array(fc.oneof(fc.constantFrom(...small.flat()), arbitrary), {
    minLength: 1,
    maxLength: 3,
  })
  return [
    ...some(small, 5 * fields.length),
    ...some(huge, Math.ceil(fields.length / 4)),
    ...fc.sample(several, { seed: random.below(2 ** 31), numRuns: short ? 3 : 100 }),
    ...envelopes,
  ]
}
