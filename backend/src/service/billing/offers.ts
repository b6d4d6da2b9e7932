import type { PlanOffer } from '@dueday/api'
import { isLive } from '@dueday/domain'
import { findPlan } from '../../repository/billing/plans'
import { getProvider } from '../../repository/billing/providers'
import { listSubscriptions } from '../../repository/billing/subscriptions'
import type { Db } from '../../repository/database/database'
import type { UserRow } from '../../repository/tables/accounts'
import type { PlanRow } from '../../repository/tables/billing'
import type { Context } from '../context'
import { notFound } from '../refusal'
import { anchorAfter } from './periods'
import { iso, publicPlan } from './views'

/** How a subscription would begin now, given those that the payer has had to this plan. */
export async function termsFor(db: Db, plan: PlanRow, payer: UserRow, now: number) {
  const earlier = await listSubscriptions(db, { payerUserId: payer.id, planId: plan.id })
  const paidUntil = earlier.reduce((latest, old) => Math.max(latest, old.paidUntil ?? 0), 0)
  const hasTrial = plan.trialDays > 0 && earlier.every(({ opening }) => opening !== 'trial')
  const opening = paidUntil > now ? 'carry_over' : hasTrial ? 'trial' : 'charge'
  const trialDays = opening === 'trial' ? plan.trialDays : 0
  return {
    opening,
    trialDays,
    anchor: anchorAfter(Math.max(now, paidUntil), trialDays, payer.timeZone),
    live: earlier.find(({ state }) => isLive(state)),
    hasPendingCharge: earlier.some(({ pendingAttemptId }) => pendingAttemptId !== null),
  } as const
}

export type Terms = Awaited<ReturnType<typeof termsFor>>

export async function readOffer(
  context: Context,
  payer: UserRow,
  planId: string,
): Promise<PlanOffer> {
  const { db } = context
  const plan = await findPlan(db, planId)
  if (!plan) throw notFound('plan')
  const { businessName } = await getProvider(db, plan.providerId)
  const { opening, trialDays, anchor, live } = await termsFor(db, plan, payer, context.clock.now())
  return {
    ...publicPlan(plan),
    trialDays,
    businessName,
    firstChargeAt: opening === 'charge' ? null : iso(anchor.anchorAt),
    subscriptionId: live?.id ?? null,
    testMode: context.billing.testMode,
  }
}
