import { v7 as newId } from 'uuid'
import { CARD_TOKENS } from '../gateways/billing/test-card'
import { findPlan } from '../repository/billing/plans'
import { insertMany } from '../repository/database/bulk'
import type { UserRow } from '../repository/tables/accounts'
import { anchorAfter } from '../service/billing/periods'
import { newSubscription } from '../service/billing/subscribe'
import { changeTotals, contributions } from '../service/billing/totals'
import type { Context } from '../service/context'

const BATCH_SIZE = 1000

function newPayer(now: number): UserRow {
  const id = newId()
  return {
    id,
    email: `payer-${id}@standin.test`,
    emailVerifiedAt: now,
    passwordHash: null,
    displayName: `Payer ${id.slice(-6)}`,
    mode: 'personal',
    defaultCurrency: 'USD',
    reminderHour: 9,
    timeZone: 'UTC',
    pushToken: null,
    deletionRequestedAt: null,
    createdAt: now,
  }
}

/** Adds payers in bulk, each with an approving card and a first charge that is due now. */
export async function seedSubscribers(context: Context, planId: string, count: number) {
  const plan = await findPlan(context.db, planId)
  if (!plan) throw new Error(`There is no plan ${planId}`)
  const now = context.clock.now()
  const terms = { opening: 'charge', anchor: anchorAfter(now, 0, 'UTC') } as const

  for (let left = count; left > 0; left -= BATCH_SIZE) {
    const payers = Array.from({ length: Math.min(left, BATCH_SIZE) }, () => newPayer(now))
    const subscriptions = payers.map((payer) => {
      const card = { cardAuthRef: `auth_${payer.id}`, externalSubCode: `sub_${payer.id}` }
      return newSubscription(plan, payer, terms, card, now)
    })
    const cards = subscriptions.map(({ cardAuthRef: id, externalSubCode: subscriptionCode }) => {
      return { id, subscriptionCode, token: CARD_TOKENS.approving }
    })
    await context.transaction(async (db) => {
      await insertMany(db, 'users', payers)
      await insertMany(db, 'gatewayCards', cards)
      await insertMany(db, 'subscriptions', subscriptions)
      await changeTotals(
        db,
        subscriptions.flatMap((row) => contributions(row, 1)),
      )
    })
  }
}
