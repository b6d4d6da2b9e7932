import { crossFieldProblems, expenseFieldsSchema } from '@dueday/api'
import { FIRST_DATE, type CalendarDate } from '@dueday/dates'
import { DEFAULT_LEAD_DAYS, type ExpenseFields } from '@dueday/domain'
import { toAsciiDigits } from '@dueday/money'
import type { Control } from 'react-hook-form'
import { z } from 'zod'
import type { PickedFile } from '@/features/attach-file'
import { money, readAmount } from '@/shared/lib/money'

/** Pausing and cancelling are done on the detail screen. */
export type FormFields = Omit<ExpenseFields, 'status'>

type Typed = Record<'amount' | 'customDays' | 'trialEndDate' | 'note', string>

export interface FormValues extends Omit<FormFields, keyof Typed | 'amountMinor'>, Typed {
  /** Whether the date earlier this month was paid. Null until the user says. */
  earlierPaid: boolean | null
  files: PickedFile[]
}

export type FormControl = Control<FormValues, unknown, FormFields>

export function valuesOf({
  amountMinor,
  customDays,
  trialEndDate,
  note,
  ...same
}: FormFields): FormValues {
  return {
    ...same,
    amount: money.input(amountMinor, same.currency),
    customDays: String(customDays ?? ''),
    trialEndDate: trialEndDate ?? '',
    note: note ?? '',
    earlierPaid: null,
    files: [],
  }
}

export function blankValues(today: CalendarDate, currency: string): FormValues {
  return {
    name: '',
    amount: '',
    currency,
    cycle: 'monthly',
    customDays: '',
    startDate: today,
    trialEndDate: '',
    category: 'other',
    reminderLeadDays: DEFAULT_LEAD_DAYS,
    autoPay: false,
    note: '',
    earlierPaid: null,
    files: [],
  }
}

function wholeNumber(typed: string): number | null {
  const digits = toAsciiDigits(typed).trim()
  if (digits === '') return null
  return /^\d+$/.test(digits) ? Number(digits) : Number.NaN
}

const fieldsSchema = expenseFieldsSchema.omit({ status: true })

/** Reads what was typed, and holds it to the server's own rules. */
export const formSchema = z.custom<FormValues>().transform((values, context): FormFields => {
  const amount = readAmount(values.amount, values.currency)
  const candidate = {
    ...values,
    amountMinor: amount.ok ? amount.amountMinor : 1,
    customDays: values.cycle === 'custom' ? wholeNumber(values.customDays) : null,
    trialEndDate: values.trialEndDate || null,
    note: values.note.trim() || null,
  }
  const { data, error } = fieldsSchema.safeParse(candidate)
  const problems = {
    ...crossFieldProblems(candidate),
    ...Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []),
    ...(!amount.ok && { amount: amount.message }),
  }
  for (const [field, message] of Object.entries<string>(problems)) {
    context.addIssue({ code: 'custom', path: [field], message })
  }
  return data ?? z.NEVER
})

/** Loads the form's rules. They take longer than drawing it does, so this is for an idle moment. */
export function prepareExpenseForm() {
  formSchema.safeParse(blankValues(FIRST_DATE, 'USD'))
}
