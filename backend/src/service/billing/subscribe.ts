import { isLive, openingStanding } from '@dueday/domain'
import { v7 as newId } from 'uuid'
import type { Authorisation } from '../../gateways/billing/billing-gateway'
import { findCheckout, markCompleted } from '../../repository/billing/checkouts'
import { holdPlan } from '../../repository/billing/plans'
import { lockSubscriptions } from '../../repository/billing/subscriptions'
import type { UserRow } from '../../repository/tables/accounts'
import type { PlanRow, SubscriptionRow } from '../../repository/tables/billing'
import { transactAs } from '../accounts/users'
import type { Context } from '../context'
import { notFound } from '../refusal'
import { startAttempt, type Errand } from './attempts'
import { changesIn, type BillingChanges } from './changes'
import { newSubscriptionTerms, type OpenCheckout } from './checkouts'
import { collectorOf } from './collector'
import { payerColumns } from './customer-search'
import { gatewayOf } from './gateway'
import type { Terms } from './offers'
import { refusal } from './refusals'
import { plannedReminders } from './reminders'

interface Completion {
  subscriptionId: string
  errand?: Errand
}

export function newSubscription(
  plan: PlanRow,
  payer: UserRow,
  { opening, anchor }: Pick<Terms, 'opening' | 'anchor'>,
  card: Authorisation,
  now: number,
): SubscriptionRow {
  const { providerId, amountMinor, currency, interval } = plan
  return {
    id: newId(),
    planId: plan.id,
    providerId,
    amountMinor,
    currency,
    interval,
    opening,
    createdAt: now,
    ...payerColumns(payer),
    ...anchor,
    ...card,
    ...openingStanding(anchor.anchorAt, opening === 'carry_over'),
    attemptCount: 0,
    periodAttempts: 0,
    pendingAttemptId: null,
    gatewayAt: null,
    newCardAt: null,
    retriedNowAt: null,
    retryReminderAt: null,
    remindAt: null,
    remindFrom: anchor.anchorDate,
    dueAt: anchor.anchorAt,
  }
}

async function subscribe(
  changes: BillingChanges,
  { checkout, payer }: OpenCheckout,
  card: Authorisation,
): Promise<Completion> {
  const { db, now } = changes.work
  const plan = await holdPlan(db, checkout.planId)
  if (!plan) throw notFound('checkout')
  const terms = await newSubscriptionTerms(db, checkout, plan, payer, now)
  if (terms.live) return { subscriptionId: terms.live.id }

  const added = await changes.insert(newSubscription(plan, payer, terms, card, now))
  const record = changes.update(added, plannedReminders(added, now))
  const errand = terms.opening === 'charge' ? startAttempt(changes, record, 'scheduled') : undefined
  return { subscriptionId: record.id, errand }
}

async function replaceCard(
  changes: BillingChanges,
  subscriptionId: string,
  { cardAuthRef }: Authorisation,
): Promise<Completion> {
  const { db, now } = changes.work
  const [before] = await lockSubscriptions(db, [subscriptionId])
  if (!before || !isLive(before.state)) throw refusal('subscription_ended')
  const record = changes.update(before, { cardAuthRef, newCardAt: now })
  changes.show(record)
  const chargesNow = record.state === 'past_due' && record.pendingAttemptId === null
  return {
    subscriptionId,
    errand: chargesNow ? startAttempt(changes, record, 'new_card') : undefined,
  }
}

async function complete(changes: BillingChanges, open: OpenCheckout, card: Authorisation) {
  const { db, now } = changes.work
  const checkout = await findCheckout(db, { secretHash: open.checkout.secretHash })
  if (!checkout) throw notFound('checkout')
  if (checkout.completedAt !== null) return undefined
  const { subscriptionId, errand } = checkout.subscriptionId
    ? await replaceCard(changes, checkout.subscriptionId, card)
    : await subscribe(changes, open, card)
  await markCompleted(db, checkout.id, subscriptionId, now)
  return errand
}

/** Authorises the card, subscribes or replaces the old card, and runs the charge if one is due. */
export async function completeCheckout(context: Context, open: OpenCheckout, cardToken: string) {
  const { plan, payer, externalSubCode } = open
  const card = await gatewayOf(context).authoriseCard(plan.externalPlanCode, {
    id: payer.id,
    email: payer.email,
    cardToken,
    externalSubCode,
  })
  // One payer's checkouts take turns, however many pages are submitted together.
  const errand = await transactAs(context, payer.id, (work, current) =>
    changesIn(work, (changes) => complete(changes, { ...open, payer: current }, card)),
  )
  if (errand) await collectorOf(context).sendNow(errand)
}
