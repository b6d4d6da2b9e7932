import type { Schema } from './contract'

/** JSON that `JSON.stringify` cannot write, sent as it stands. */
export class Raw {
  constructor(readonly text: string) {}
}

const NEARLY_ALL_BYTES = 1_000_000

const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\uD800',
  'a\uDFFFb',
  '\u202E\uFEFF\u0085',
  'İßǅ'.repeat(20),
  '\uFDFA'.repeat(50),
  '👩‍👩‍👧'.repeat(12),
  'a\r\nX-Injected: 1',
  `'; drop table users; --`,
  '%_\\',
  '<script>$t(a){{b}}</script>',
  '../../',
  '__proto__',
  'constructor',
  'null',
]

const DATES = [
  '0000-00-00',
  '1969-12-31',
  '1970-01-01',
  '2027-02-30',
  '2100-12-31',
  '9999-12-31',
  '2100-12',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999999999-23:59',
]

const CURSORS = [
  '0',
  '-1',
  '1e999',
  'NaN',
  '9'.repeat(30),
  '1.5~x',
  '~',
  '...',
  '9'.repeat(19) + '.a',
]

const NUMBERS = [0, -1, 1, 0.5, 2 ** 31, 2 ** 53 - 1, 1 - 2 ** 53, 2 ** 63, 1e308, 5e-324]

const OTHER_TYPES: unknown[] = [null, true, [], {}, [null], { toString: 1, length: 1e9 }]

const UNWRITABLE = ['1e999', '-0', '{"__proto__":{"a":1}}', '{"a":', '\uFEFF{}'].map(
  (json) => new Raw(json),
)

/** On either side of what an address may hold. */
export const LONG_TEXTS = ['a'.repeat(10_000), 'a'.repeat(20_000)]

/** The body's limit lets all but the last of these through. */
export const HUGE_VALUES = [
  ...LONG_TEXTS,
  'a'.repeat(NEARLY_ALL_BYTES),
  `a@${'a.'.repeat(NEARLY_ALL_BYTES / 2)}`,
  `${' '.repeat(NEARLY_ALL_BYTES)}a`,
  new Raw('9'.repeat(NEARLY_ALL_BYTES)),
  new Raw(`[${'0,'.repeat(NEARLY_ALL_BYTES / 2)}0]`),
  new Raw(`[${'{},'.repeat(NEARLY_ALL_BYTES / 3)}0]`),
  new Raw('['.repeat(NEARLY_ALL_BYTES / 2) + ']'.repeat(NEARLY_ALL_BYTES / 2)),
  new Raw(`${'{"a":'.repeat(NEARLY_ALL_BYTES / 6)}0${'}'.repeat(NEARLY_ALL_BYTES / 6)}`),
  new Raw(`{${Array.from({ length: NEARLY_ALL_BYTES / 12 }, (_, n) => `"k${n}":0`).join()}}`),
  'a'.repeat(2 * NEARLY_ALL_BYTES),
]

/** Values at and just past each of the field's own limits, and those that are wrong anywhere. */
export function badValues(schema: Schema, valid: unknown): unknown[] {
  const { minimum, maximum, maxLength, maxItems } = schema
  const around = (limit?: number) => (limit === undefined ? [] : [limit - 1, limit, limit + 1])
  return [
    undefined,
    ...(schema.enum ?? []),
    ...around(minimum),
    ...around(maximum),
    ...around(maxLength).map((length) => '😀'.repeat(length)),
    ...around(maxItems).map((length) => Array(length).fill(Object(valid)[0])),
    ...(typeof valid === 'string' ? [`${valid}\0`, ` ${valid.toUpperCase()}\n`] : []),
    ...TEXTS,
    ...DATES,
    ...CURSORS,
    ...NUMBERS,
    ...OTHER_TYPES,
    ...UNWRITABLE,
  ]
}
