import type { NewPlan, Page, PageQuery, Plan, PlanPatch } from '@dueday/api'
import { v7 as newId } from 'uuid'
import { insertRenamingNotices } from '../../repository/billing/payer-notices'
import {
  findPlan,
  insertPlan,
  listPlans,
  lockPlan,
  updatePlan,
} from '../../repository/billing/plans'
import { findProviderOf } from '../../repository/billing/providers'
import { listTotals } from '../../repository/billing/totals'
import type { Db } from '../../repository/database/database'
import type { PlanRow, Price } from '../../repository/tables/billing'
import { transactAs } from '../accounts/users'
import type { Context } from '../context'
import { pageOf } from '../paging'
import { notFound } from '../refusal'
import { gatewayOf } from './gateway'
import { refusal } from './refusals'
import { FIGURES } from './totals'
import { publicPlan } from './views'

async function subscriberCounts(db: Db, providerId: string, plans: PlanRow[]) {
  const planIds = plans.map(({ id }) => id)
  const totals = await listTotals(db, providerId, [FIGURES.subscribers], planIds)
  return new Map(totals.map(({ bucket, total }) => [bucket, total]))
}

function planView(context: Context, plan: PlanRow, counts: Map<string, number>): Plan {
  return {
    ...publicPlan(plan),
    providerId: plan.providerId,
    externalPlanCode: plan.externalPlanCode,
    subscribers: counts.get(plan.id) ?? 0,
    inviteUrl: `${context.publicUrl}/app/subscribe/${plan.id}`,
  }
}

async function ownPlan(db: Db, userId: string, plan: PlanRow | undefined): Promise<PlanRow> {
  const provider = await findProviderOf(db, userId)
  if (!plan || plan.providerId !== provider?.id) throw notFound('plan')
  return plan
}

export async function readPlan(context: Context, userId: string, id: string): Promise<Plan> {
  const { db } = context
  const plan = await ownPlan(db, userId, await findPlan(db, id))
  return planView(context, plan, await subscriberCounts(db, plan.providerId, [plan]))
}

export async function pagePlans(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<Plan>> {
  const provider = await findProviderOf(context.db, userId)
  if (!provider) return { items: [], nextCursor: null }
  const plans = await listPlans(context.db, provider.id, query.limit + 1, query.cursor)
  const page = pageOf(plans, query.limit, ({ position }) => position)
  const counts = await subscriberCounts(context.db, provider.id, page.items)
  return { ...page, items: page.items.map((plan) => planView(context, plan, counts)) }
}

export async function createPlan(context: Context, userId: string, given: NewPlan): Promise<Plan> {
  const provider = await findProviderOf(context.db, userId)
  if (!provider) throw refusal('no_business_profile')
  const { id = newId(), currency = provider.payoutCurrency, ...fields } = given
  if (!(await findPlan(context.db, id))) {
    const plan = {
      ...fields,
      id,
      currency,
      providerId: provider.id,
      position: newId(),
      archivedAt: null,
    }
    const externalPlanCode = await gatewayOf(context).createPlan(plan)
    await transactAs(context, userId, (work) => insertPlan(work.db, { ...plan, externalPlanCode }))
  }
  return readPlan(context, userId, id)
}

export const priceOf = ({ amountMinor, currency, interval }: Price) =>
  `${amountMinor} ${currency} ${interval}`

export async function changePlan(context: Context, userId: string, id: string, patch: PlanPatch) {
  const { archived, ...fields } = patch
  await transactAs(context, userId, async (work) => {
    const before = await ownPlan(work.db, userId, await lockPlan(work.db, id))
    const plan = { ...before, ...fields }
    if (archived !== undefined) plan.archivedAt = archived ? (before.archivedAt ?? work.now) : null
    if (priceOf(plan) !== priceOf(before)) {
      const counts = await subscriberCounts(work.db, plan.providerId, [plan])
      if (counts.get(id)) throw refusal('plan_locked')
    }
    await updatePlan(work.db, plan)
    if (plan.name !== before.name) await insertRenamingNotices(work.db, plan.providerId, id)
  })
  return readPlan(context, userId, id)
}
