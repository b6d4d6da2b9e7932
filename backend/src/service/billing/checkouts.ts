import type { Checkout, CheckoutRequest, CheckoutStatus } from '@dueday/api'
import { MINUTE_MS } from '@dueday/dates'
import { isLive } from '@dueday/domain'
import { v7 as newId } from 'uuid'
import { deleteCheckoutsOf, findCheckout, insertCheckout } from '../../repository/billing/checkouts'
import { findPlan } from '../../repository/billing/plans'
import { getProvider } from '../../repository/billing/providers'
import { findSubscription } from '../../repository/billing/subscriptions'
import type { Db } from '../../repository/database/database'
import type { UserRow } from '../../repository/tables/accounts'
import type { CheckoutRow, PlanRow, Price } from '../../repository/tables/billing'
import { findUsers } from '../../repository/users'
import { transactAs } from '../accounts/users'
import type { Context } from '../context'
import { notFound } from '../refusal'
import { digest, newToken } from '../secrets'
import { gatewayOf } from './gateway'
import { termsFor } from './offers'
import { priceOf } from './plans'
import { refusal } from './refusals'
import { iso } from './views'

const CHECKOUT_LIFE_MS = 30 * MINUTE_MS

/** What the checkout page tells the payer. */
export interface CheckoutOrder extends Price {
  businessName: string
  planName: string
  replacesCard: boolean
  /** Null for at once. */
  chargeAt: number | null
  timeZone: string
}

const termsText = (plan: PlanRow) => `${priceOf(plan)} ${plan.trialDays}`

export async function newSubscriptionTerms(
  db: Db,
  checkout: CheckoutRow,
  plan: PlanRow,
  payer: UserRow,
  now: number,
) {
  const terms = await termsFor(db, plan, payer, now)
  if (terms.live) return terms
  if (plan.archivedAt !== null) throw refusal('plan_archived')
  if (checkout.terms !== termsText(plan)) throw refusal('plan_changed')
  if (terms.hasPendingCharge) throw refusal('charge_pending')
  return terms
}

async function replaceableSubscription(db: Db, payerUserId: string, id: string) {
  const subscription = await findSubscription(db, id)
  if (subscription?.payerUserId !== payerUserId) throw notFound('subscription')
  if (!isLive(subscription.state)) throw refusal('subscription_ended')
  return subscription
}

function statusOf(checkout: CheckoutRow, now: number): CheckoutStatus {
  const { id, completedAt, subscriptionId, expiresAt } = checkout
  const common = { id, expiresAt: iso(expiresAt) }
  if (completedAt !== null) return { ...common, state: 'completed', subscriptionId }
  return { ...common, state: now < expiresAt ? 'open' : 'expired', subscriptionId: null }
}

export async function openCheckout(
  context: Context,
  payer: UserRow,
  request: CheckoutRequest,
): Promise<Checkout> {
  const { db } = context
  const now = context.clock.now()
  const replaced = request.subscriptionId
    ? await replaceableSubscription(db, payer.id, request.subscriptionId)
    : null
  const planId = replaced?.planId ?? request.planId
  const plan = planId && (await findPlan(db, planId))
  if (!plan) throw notFound('plan')

  const secret = newToken()
  const checkout: CheckoutRow = {
    id: newId(),
    secretHash: digest(secret),
    payerUserId: payer.id,
    planId: plan.id,
    terms: termsText(plan),
    subscriptionId: replaced?.id ?? null,
    expiresAt: now + CHECKOUT_LIFE_MS,
    completedAt: null,
  }
  if (!replaced && (await newSubscriptionTerms(db, checkout, plan, payer, now)).live) {
    throw refusal('already_subscribed')
  }
  const url = await gatewayOf(context).checkoutUrl(`${context.publicUrl}/checkout/${secret}`)
  await transactAs(context, payer.id, async (work) => {
    await deleteCheckoutsOf(work.db, payer.id, now - CHECKOUT_LIFE_MS)
    await insertCheckout(work.db, checkout)
  })
  return { ...statusOf(checkout, now), url }
}

export async function readCheckout(context: Context, payerUserId: string, id: string) {
  const checkout = await findCheckout(context.db, { id, payerUserId })
  if (!checkout) throw notFound('checkout')
  return statusOf(checkout, context.clock.now())
}

/** The checkout that a secret opens, or null once it is completed. Refuses one that cannot be. */
export async function checkoutToComplete(context: Context, secret: string) {
  const { db } = context
  const now = context.clock.now()
  const checkout = await findCheckout(db, { secretHash: digest(secret) })
  const plan = checkout && (await findPlan(db, checkout.planId))
  const [payer] = checkout ? await findUsers(db, [checkout.payerUserId]) : []
  if (!plan || !payer) throw notFound('checkout')
  const { state } = statusOf(checkout, now)
  if (state === 'completed') return null
  if (state === 'expired') throw refusal('checkout_expired')

  const replaced = checkout.subscriptionId
    ? await replaceableSubscription(db, payer.id, checkout.subscriptionId)
    : null
  let chargeAt = replaced?.state === 'past_due' ? null : (replaced?.nextChargeAt ?? null)
  if (!replaced) {
    const { opening, anchor } = await newSubscriptionTerms(db, checkout, plan, payer, now)
    chargeAt = opening === 'charge' ? null : anchor.anchorAt
  }
  const { amountMinor, currency, interval } = plan
  const order: CheckoutOrder = {
    amountMinor,
    currency,
    interval,
    businessName: (await getProvider(db, plan.providerId)).businessName,
    planName: plan.name,
    replacesCard: replaced !== null,
    chargeAt,
    timeZone: payer.timeZone,
  }
  return { checkout, plan, payer, order, externalSubCode: replaced?.externalSubCode }
}

export type OpenCheckout = NonNullable<Awaited<ReturnType<typeof checkoutToComplete>>>
