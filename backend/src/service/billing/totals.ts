import { randomInt } from 'node:crypto'
import { isLive, monthlyEquivalent } from '@dueday/domain'
import { addToTotals } from '../../repository/billing/totals'
import type { Db } from '../../repository/database/database'
import type { SubscriptionRow, TotalRow } from '../../repository/tables/billing'

const LANES = 16

export const FIGURES = {
  /** By plan. */
  subscribers: 'subscribers',
  /** By payer; it tells when `activeCustomers` changes. */
  activeOfPayer: 'active_of_payer',
  activeCustomers: 'active_customers',
  /** The rest are by currency. */
  mrr: 'mrr',
  awaitingRetry: 'awaiting_retry',
  awaitingRetryMinor: 'awaiting_retry_minor',
  collectedIn: (month: string) => `collected ${month}`,
  recoveredIn: (month: string) => `recovered ${month}`,
}

/** What a subscription adds to its provider's figures while it is in its present state. */
export function contributions(subscription: SubscriptionRow, sign: 1 | -1): TotalRow[] {
  const { providerId, planId, payerUserId, state, amountMinor, currency, interval } = subscription
  const rows: TotalRow[] = []
  const add = (figure: string, bucket: string, amount: number) =>
    rows.push({ providerId, figure, bucket, total: sign * amount })

  if (isLive(state)) add(FIGURES.subscribers, planId, 1)
  if (state === 'active' && payerUserId) add(FIGURES.activeOfPayer, payerUserId, 1)
  if (state === 'active' || state === 'past_due') {
    add(FIGURES.mrr, currency, monthlyEquivalent(amountMinor, { cycle: interval }))
  }
  if (state === 'past_due') {
    add(FIGURES.awaitingRetry, currency, 1)
    add(FIGURES.awaitingRetryMinor, currency, amountMinor)
  }
  return rows
}

const keyOf = ({ providerId, figure, bucket }: TotalRow) => `${providerId} ${figure} ${bucket}`

/** One change for each sum, always in the same order, so that two workers cannot deadlock. */
function netChanges(changes: TotalRow[]): TotalRow[] {
  const sums = new Map<string, TotalRow>()
  for (const change of changes) {
    const key = keyOf(change)
    sums.set(key, { ...change, total: change.total + (sums.get(key)?.total ?? 0) })
  }
  return [...sums]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([, sum]) => (sum.total === 0 ? [] : sum))
}

export async function changeTotals(db: Db, changes: TotalRow[]): Promise<void> {
  const isPayers = ({ figure }: TotalRow) => figure === FIGURES.activeOfPayer
  const ofPayers = netChanges(changes.filter(isPayers))
  const changeOf = new Map(ofPayers.map((change) => [keyOf(change), change.total]))
  // A payer's count is read back as it changes, so all of it is kept in one lane.
  const customers = (await addToTotals(db, ofPayers, 0)).map((after) => {
    const before = after.total - (changeOf.get(keyOf(after)) ?? 0)
    const total = Math.sign(after.total) - Math.sign(before)
    return { providerId: after.providerId, figure: FIGURES.activeCustomers, bucket: '', total }
  })
  await addToTotals(
    db,
    netChanges([...changes.filter((row) => !isPayers(row)), ...customers]),
    randomInt(LANES),
  )
}
