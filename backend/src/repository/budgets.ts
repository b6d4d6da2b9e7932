import { LAST_DATE, monthOf } from '@dueday/dates'
import type { Budget } from '@dueday/domain'
import type { Db } from './database/database'
import { isOneOf } from './database/dialect'
import type { BudgetRow } from './tables/budgets'

const toBudget = (row: BudgetRow): Budget => ({
  ...row,
  categoryLimits: JSON.parse(row.categoryLimits),
})

export async function findBudgetsOf(db: Db, ...ownerIds: string[]): Promise<Budget[]> {
  const rows = await db
    .selectFrom('budgets')
    .selectAll()
    .where(isOneOf(db, 'ownerId', ownerIds))
    .execute()
  return rows.map(toBudget)
}

/** A month that has a budget already keeps its id. */
export async function upsertBudget(db: Db, { id, ...budget }: Budget): Promise<Budget> {
  const columns = { ...budget, categoryLimits: JSON.stringify(budget.categoryLimits) }
  const row = await db
    .insertInto('budgets')
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.columns(['ownerId', 'month']).doUpdateSet(columns))
    .returningAll()
    .executeTakeFirstOrThrow()
  return toBudget(row)
}

export function deleteBudgetsOf(db: Db, ownerId: string, throughMonth = monthOf(LAST_DATE)) {
  return db
    .deleteFrom('budgets')
    .where('ownerId', '=', ownerId)
    .where('month', '<=', throughMonth)
    .returning('id')
    .execute()
}
