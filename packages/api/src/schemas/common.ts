import { FIRST_DATE, isTimeZone, LAST_DATE } from '@dueday/dates'
import { en } from '@dueday/i18n'
import { isCurrency, MAX_AMOUNT_MINOR } from '@dueday/money'
import { z } from 'zod'

const messages = en.validation

export const MAX_PAGE_SIZE = 1000

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u

/** Trimmed text whose length counts characters as Unicode does, so that an emoji is one. */
export function textSchema(max: number) {
  return z
    .string({ error: messages.required })
    .trim()
    .refine((text) => !UNSTORABLE.test(text), messages.unreadableText)
    .refine(
      (text) => text.length <= max || (text.length <= 2 * max && [...text].length <= max),
      messages.tooLong.replace('{{max}}', String(max)),
    )
    .meta({ maxLength: max })
}

export function wholeNumberSchema(min: number, max: number) {
  const error = messages.wholeNumber.replace('{{min}}', String(min)).replace('{{max}}', String(max))
  return z.int({ error }).min(min).max(max)
}

/** The length is checked first, so that a huge list is refused without being read. */
export function listSchema<Item extends z.ZodType>(item: Item, max: number, tooLong?: string) {
  const { $schema: _draft, ...items } = z.toJSONSchema(item, { io: 'input' })
  return z.array(z.unknown()).max(max, tooLong).pipe(z.array(item)).meta({ items })
}

export const idSchema = z.guid().toLowerCase()
export const idParamsSchema = z.object({ id: idSchema })

export const nameSchema = textSchema(60).min(1, messages.name)

export const emailSchema = z
  .string({ error: messages.email })
  .max(320, { abort: true })
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .regex(
    /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~.-]{1,64}@(?:[\p{L}\p{M}\p{N}-]{1,63}\.)+[\p{L}\p{M}\p{N}-]{2,63}$/u,
  )

export const amountSchema = z
  .int({ error: messages.amountInMinorUnits })
  .min(1, messages.amountTooSmall)
  .max(MAX_AMOUNT_MINOR, messages.amount.tooLarge)

export const currencySchema = z
  .string({ error: messages.currency })
  .trim()
  .toUpperCase()
  .refine(isCurrency, messages.currency)

export const moneySchema = z.object({ amountMinor: z.int(), currency: z.string() })

export const dateSchema = z.iso
  .date({ error: messages.date })
  .refine((date) => date >= FIRST_DATE && date <= LAST_DATE, messages.date)

export const monthSchema = z
  .string({ error: messages.month })
  .regex(/^(?:19[7-9]\d|20\d\d|2100)-(?:0[1-9]|1[0-2])$/)

export const instantSchema = z.iso.datetime({ offset: true })

export const timeZoneSchema = z
  .string({ error: messages.timeZone })
  .trim()
  .max(64, { abort: true })
  .refine(isTimeZone, messages.timeZone)

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(100),
  cursor: z
    .string()
    .regex(/^[\w.~-]{1,500}$/)
    .optional(),
})
export type PageQuery = z.output<typeof pageQuerySchema>

export function pageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}
export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' })
export type ErrorBody = z.output<typeof errorSchema>

const dependencySchema = z.enum(['database', 'storage', 'mail', 'push', 'gateway'])
export type Dependency = z.output<typeof dependencySchema>

export const healthSchema = z.object({
  ok: z.boolean(),
  /** What failed when this process last used it. */
  failing: z.array(dependencySchema),
})
export type Health = z.output<typeof healthSchema>
