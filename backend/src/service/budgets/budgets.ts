import type { BudgetPut, BudgetReport } from '@dueday/api'
import { localDate, type CalendarMonth } from '@dueday/dates'
import { budgetFor, spendingIn, type Budget } from '@dueday/domain'
import { v7 as newId } from 'uuid'
import { insertWatch } from '../../repository/budget-watches'
import { deleteBudgetsOf, findBudgetsOf, upsertBudget } from '../../repository/budgets'
import type { UserRow } from '../../repository/tables/accounts'
import { transactAs } from '../accounts/users'
import type { Context } from '../context'
import { notFound } from '../refusal'
import type { Work } from '../work'
import { loadPersonalData } from './personal-data'

export async function readBudget(
  context: Context,
  user: UserRow,
  month: CalendarMonth,
): Promise<BudgetReport> {
  const { db, clock } = context
  const budget = budgetFor(await findBudgetsOf(db, user.id), month)
  if (!budget) throw notFound('budget')
  const data = await loadPersonalData({ context, db }, user)
  const today = localDate(clock.now(), user.timeZone)
  const { total } = spendingIn(data, month, budget.currency, today).byScope
  return { ...budget, month, setFor: budget.month, ...total }
}

export async function putBudget(
  context: Context,
  user: UserRow,
  month: CalendarMonth,
  { totalLimitMinor, categoryLimits = {}, currency = user.defaultCurrency }: BudgetPut,
): Promise<BudgetReport> {
  await transactAs(context, user.id, async (work) => {
    const limits = { totalLimitMinor, categoryLimits, currency }
    const { id } = await upsertBudget(work.db, { id: newId(), ownerId: user.id, month, ...limits })
    await insertWatch(work.db, user.id)
    work.changed(user.id, 'budget', id)
  })
  return readBudget(context, user, month)
}

export async function budgetFeed({ db }: Context, user: UserRow, ids: string[]): Promise<Budget[]> {
  const wanted = new Set(ids)
  return (await findBudgetsOf(db, user.id)).filter(({ id }) => wanted.has(id))
}

export async function eraseBudgets(work: Work, user: UserRow, throughMonth?: CalendarMonth) {
  for (const { id } of await deleteBudgetsOf(work.db, user.id, throughMonth)) {
    work.changed(user.id, 'budget', id)
  }
}

/** Leaves the month with no budget. Earlier ones go too, or the latest would take its place. */
export function removeBudget(context: Context, userId: string, month: CalendarMonth) {
  return transactAs(context, userId, (work, user) => eraseBudgets(work, user, month))
}
