import {
  CATEGORIES,
  CYCLES,
  DEFAULT_LEAD_DAYS,
  EXPENSE_STATUSES,
  PAYMENT_STATES,
  type Expense,
  type ExpenseFields,
} from '@dueday/domain'
import { en } from '@dueday/i18n'
import { z } from 'zod'
import {
  amountSchema,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  moneySchema,
  nameSchema,
  textSchema,
  wholeNumberSchema,
} from './common'

const messages = en.validation

/** Each field's own rule, for the form and the server alike. */
export const expenseFieldsSchema = z.object({
  name: nameSchema,
  amountMinor: amountSchema,
  currency: currencySchema,
  cycle: z.enum(CYCLES),
  customDays: wholeNumberSchema(1, 3660).nullable(),
  startDate: dateSchema,
  trialEndDate: dateSchema.nullable(),
  category: z.enum(CATEGORIES),
  reminderLeadDays: wholeNumberSchema(0, 30),
  status: z.enum(EXPENSE_STATUSES),
  autoPay: z.boolean(),
  note: textSchema(2000).nullable(),
})

const { shape } = expenseFieldsSchema

/** The rules that span fields, as a message for each field at fault. */
export function crossFieldProblems(fields: Partial<ExpenseFields>): Record<string, string> {
  return {
    ...(fields.cycle === 'custom' && !fields.customDays && { customDays: messages.customDays }),
    ...(fields.status === 'trial' &&
      !fields.trialEndDate && { trialEndDate: messages.trialNeedsEnd }),
  }
}

export const newExpenseSchema = expenseFieldsSchema
  .extend({
    id: idSchema.optional(),
    customDays: shape.customDays.default(null),
    trialEndDate: shape.trialEndDate.default(null),
    category: shape.category.default('other'),
    reminderLeadDays: shape.reminderLeadDays.default(DEFAULT_LEAD_DAYS),
    status: shape.status.default('active'),
    autoPay: shape.autoPay.default(false),
    note: shape.note.default(null),
  })
  .superRefine((fields, context) => {
    for (const [field, message] of Object.entries(crossFieldProblems(fields))) {
      context.addIssue({ code: 'custom', path: [field], message })
    }
  })

export const expensePatchSchema = expenseFieldsSchema
  .extend({ editedAt: instantSchema, correction: z.boolean() })
  .partial()

export const expenseSummarySchema = expenseFieldsSchema
  .extend({
    id: z.string(),
    ownerId: z.string(),
    nextDueDate: dateSchema.nullable(),
    attachmentIds: z.array(z.string()),
  })
  .meta({ id: 'Expense' })
export type ExpenseSummary = z.output<typeof expenseSummarySchema>

export const expenseDetailSchema = expenseSummarySchema.extend({ upcoming: z.array(dateSchema) })
export type ExpenseDetail = z.output<typeof expenseDetailSchema>

export const dueDateParamsSchema = z.object({ id: idSchema, dueDate: dateSchema })

const stateSchema = z.enum(PAYMENT_STATES)

export const paymentPutSchema = z.object({
  state: stateSchema,
  amountMinor: amountSchema.optional(),
})

export const paymentRecordSchema = moneySchema
  .extend({
    id: z.string(),
    expenseId: z.string(),
    dueDate: dateSchema,
    paidAt: instantSchema.nullable(),
    state: stateSchema,
  })
  .meta({ id: 'PaymentRecord' })
export type PaymentRecord = z.output<typeof paymentRecordSchema>

function termsSchema<Value extends z.ZodType>(value: Value) {
  return z.array(z.object({ from: z.string(), at: z.int(), value })).min(1)
}

/** An expense with its history, as sync carries it. */
export const expenseRecordSchema = expenseFieldsSchema
  .pick({ name: true, category: true, reminderLeadDays: true, note: true })
  .extend({
    id: z.string(),
    addedOn: z.string(),
    stamps: z.object({
      name: z.int(),
      category: z.int(),
      reminderLeadDays: z.int(),
      note: z.int(),
    }),
    terms: z.object({
      price: termsSchema(moneySchema),
      cadence: termsSchema(expenseFieldsSchema.pick({ cycle: true, customDays: true })),
      startDate: termsSchema(z.string()),
      trialEndDate: termsSchema(z.string().nullable()),
      status: termsSchema(shape.status.exclude(['trial'])),
      autoPay: termsSchema(z.boolean()),
    }),
    marks: z.record(
      z.string(),
      z.object({
        state: stateSchema,
        at: z.int(),
        on: z.string(),
        since: z.int().optional(),
        price: moneySchema.optional(),
      }),
    ),
    corrections: z.record(z.string(), z.object({ at: z.int(), price: moneySchema })),
  })
  .meta({ id: 'ExpenseRecord' }) satisfies z.ZodType<Expense>
