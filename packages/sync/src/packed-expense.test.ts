import { addDays } from '@dueday/dates'
import { applyExpenseEdit, PAYMENT_STATES } from '@dueday/domain'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { packExpense, unpackExpense } from './packed-expense'
import { bill, NOW } from './testing/samples'

const date = fc.integer({ min: -400, max: 400 }).map((days) => addDays('2027-01-15', days))
const amountMinor = fc.integer({ min: 1, max: 999_999_999_999 })
const someOf = (model) => fc.record(model, { requiredKeys: [] })

const edit = fc.oneof(
  fc.record({
    kind: fc.constant('change'),
    correction: fc.boolean(),
    fields: someOf({
      name: fc.string({ unit: 'grapheme' }),
      amountMinor,
      currency: fc.constantFrom('USD', 'JPY'),
      startDate: date,
      trialEndDate: fc.option(date),
      status: fc.constantFrom('active', 'paused'),
      autoPay: fc.boolean(),
    }),
  }),
  fc.record({
    kind: fc.constant('mark'),
    dates: fc.array(
      fc.record(
        {
          dueDate: fc.oneof(date, fc.constant('2027-01-31')),
          state: fc.constantFrom(...PAYMENT_STATES),
          amountMinor,
        },
        { requiredKeys: ['dueDate'] },
      ),
    ),
  }),
)
const stamp = fc.record({ at: fc.integer().map((ms) => NOW + ms), on: date })

test('any expense comes back from storage as it went in', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(edit, stamp)), (edits) => {
      const expense = edits.reduce((e, [each, at]) => applyExpenseEdit(e.id, e, each, at), bill(1))
      expect(unpackExpense(JSON.parse(JSON.stringify(packExpense(expense))))).toEqual(expense)
    }),
    { seed: 5, numRuns: 200 },
  )
})
