import { crossFieldProblems } from '@dueday/api'
import { localDate } from '@dueday/dates'
import {
  applyExpenseEdit,
  currentFields,
  MAX_EXPENSES,
  withPairedFields,
  type ExpenseEdit,
} from '@dueday/domain'
import {
  deleteExpense,
  findVacancy,
  insertExpense,
  lockExpense,
  updateExpense,
  type StoredExpense,
} from '../../repository/expenses'
import type { UserRow } from '../../repository/tables/accounts'
import { conflict, invalid, notFound } from '../refusal'
import type { Work } from '../work'
import { outlookAfterEdit } from './outlook'

function checkFields(edit: ExpenseEdit, stored: StoredExpense | undefined): void {
  if (edit.kind !== 'create' && edit.kind !== 'change') return
  const fields = stored && {
    trialEndDate: currentFields(stored.expense, stored.expense.addedOn).trialEndDate,
    ...withPairedFields(stored.expense, edit.fields),
  }
  const problems = crossFieldProblems(fields ?? edit.fields)
  if (Object.keys(problems).length > 0) throw invalid(problems)
}

/**
 * The one way that an expense is written, by REST or by sync. `owner` must be locked. Returns null
 * if the expense is deleted, by this edit or an earlier one. A refusal comes before any write.
 */
export async function writeExpense(
  work: Work,
  owner: UserRow,
  id: string,
  edit: ExpenseEdit,
  { editedAt = work.now, locked }: { editedAt?: number; locked?: StoredExpense } = {},
): Promise<StoredExpense | null> {
  const { db, now, context } = work
  // A new expense's id is nearly always free, so there is no row to ask for.
  let vacancy = edit.kind === 'create' ? await findVacancy(db, owner.id, id) : undefined
  const before = vacancy?.taken === null ? undefined : (locked ?? (await lockExpense(db, id)))
  if (before && before.ownerId !== owner.id) throw notFound('expense')
  if (before && edit.kind === 'create') return before
  if (!before) {
    vacancy ??= await findVacancy(db, owner.id, id)
    if (vacancy?.tombstone) return null
    if (edit.kind !== 'create') throw notFound('expense')
    if (Number(vacancy?.held) >= MAX_EXPENSES) {
      throw conflict('too_many_expenses', `An account holds at most ${MAX_EXPENSES} expenses`)
    }
  }
  checkFields(edit, before)

  // A clock that runs ahead must not win over edits that are still to be made.
  const at = Math.max(0, Math.min(editedAt, now))
  const stamp = { at, on: localDate(at, owner.timeZone) }
  const expense = applyExpenseEdit(id, before?.expense ?? null, edit, stamp)
  work.changed(owner.id, 'expense', id)

  if (!expense) {
    for (const hooks of context.hooks) {
      if (before) await hooks.expenseDeleting?.(work, owner, before.expense)
    }
    await deleteExpense(db, id)
    return null
  }

  const outlook = outlookAfterEdit(now, expense, owner, before?.outlook)
  const after = { ownerId: owner.id, expense, outlook, attachmentIds: before?.attachmentIds ?? [] }
  const fields = currentFields(expense, localDate(now, owner.timeZone))
  if (!before) {
    await insertExpense(db, after, fields)
    return after
  }
  await updateExpense(db, after, fields)
  for (const hooks of context.hooks) {
    await hooks.expenseChanged?.(work, owner, before.expense, expense)
  }
  return after
}
