import { applyExpenseEdit, dueDateOn, nextDue } from '@dueday/domain'
import { bill, RENT, TODAY } from '@/shared/testing/bills'
import { planSave } from './save-plan'

const FIFTH = { ...RENT, startDate: '2026-12-05' }

describe('a new bill that began earlier', () => {
  it('takes this month’s date as paid, with no record', () => {
    const { earlier, marks, draft } = planSave(undefined, FIFTH, null, TODAY)
    expect(earlier).toMatchObject({ date: '2027-01-05', state: 'paid' })
    expect(marks).toEqual([])
    expect(nextDue(draft, TODAY).date).toBe('2027-02-05')
  })

  it('is overdue when the user says that it was not paid', () => {
    const { marks, draft } = planSave(undefined, FIFTH, false, TODAY)
    expect(marks).toEqual([{ dueDate: '2027-01-05', state: 'due' }])
    expect(nextDue(draft, TODAY).date).toBe('2027-01-05')
  })

  it('asks nothing, and forgets the answer, once no date fell earlier this month', () => {
    const plan = planSave(undefined, { ...RENT, startDate: '2026-12-15' }, false, TODAY)
    expect(plan).toMatchObject({ earlier: undefined, marks: [] })
  })
})

describe('an edit', () => {
  const repriced = (addedOn) =>
    planSave(
      { expense: bill(FIFTH, addedOn), fields: FIFTH },
      { ...FIFTH, amountMinor: 5 },
      null,
      TODAY,
    )

  it('on the day of adding mends past dates too', () => {
    const { correction, draft } = repriced(TODAY)
    expect(correction).toBe(true)
    expect(dueDateOn(draft, '2027-01-05', TODAY).amountMinor).toBe(5)
  })

  it('on a later day leaves past dates alone and asks nothing', () => {
    const { correction, earlier, draft } = repriced('2027-01-14')
    expect([correction, earlier]).toEqual([false, undefined])
    expect(dueDateOn(draft, '2027-01-05', TODAY).amountMinor).toBe(120_000)
  })

  it('does not send back a field that another device changed meanwhile', () => {
    const renamed = applyExpenseEdit(
      'Rent',
      bill(),
      { kind: 'change', fields: { name: 'Flat' } },
      { at: Date.parse(TODAY) + 1, on: TODAY },
    )
    const { changes, draft } = planSave(
      { expense: renamed, fields: RENT },
      { ...RENT, note: 'By transfer' },
      null,
      TODAY,
    )
    expect(changes).toEqual({ note: 'By transfer' })
    expect(draft.name).toBe('Flat')
  })
})
