import type { CurrencyFigures, Dashboard, Page, PageQuery, Settlement } from '@dueday/api'
import { localDate, monthOf, type CalendarMonth } from '@dueday/dates'
import { revenueByMonth, revenueMonths } from '@dueday/domain'
import { countPlans } from '../../repository/billing/plans'
import { findProviderOf } from '../../repository/billing/providers'
import { listSettlements } from '../../repository/billing/settlements'
import { listComingRetries } from '../../repository/billing/subscriptions'
import { listTotals } from '../../repository/billing/totals'
import type { Db } from '../../repository/database/database'
import type { UserRow } from '../../repository/tables/accounts'
import type { SettlementRow, TotalRow } from '../../repository/tables/billing'
import type { Context } from '../context'
import { pageOf } from '../paging'
import { FIGURES } from './totals'
import { iso, subscriptionView } from './views'

const RETRIES_SHOWN = 20
const SETTLEMENTS_SHOWN = 100

const settlementView = (row: SettlementRow): Settlement => ({
  ...row,
  settledAt: iso(row.settledAt),
})

function sum(totals: TotalRow[], figure: string): number {
  return totals.reduce((all, row) => (row.figure === figure ? all + row.total : all), 0)
}

function figuresIn(currency: string, totals: TotalRow[], month: CalendarMonth): CurrencyFigures {
  const own = totals.filter(({ bucket }) => bucket === currency)
  return {
    currency,
    mrrMinor: sum(own, FIGURES.mrr),
    collectedThisMonthMinor: sum(own, FIGURES.collectedIn(month)),
    recoveredThisMonthMinor: sum(own, FIGURES.recoveredIn(month)),
    awaitingRetryMinor: sum(own, FIGURES.awaitingRetryMinor),
    revenueByMonth: revenueByMonth((each) => sum(own, FIGURES.collectedIn(each)), month),
  }
}

async function readBooks(db: Db, providerId: string, month: CalendarMonth) {
  const { activeCustomers, mrr, awaitingRetry, awaitingRetryMinor, collectedIn, recoveredIn } =
    FIGURES
  const figures = [activeCustomers, mrr, awaitingRetry, awaitingRetryMinor, recoveredIn(month)]
  const [totals, retries, settlements, planCount] = await Promise.all([
    listTotals(db, providerId, [...figures, ...revenueMonths(month).map(collectedIn)]),
    listComingRetries(db, providerId, RETRIES_SHOWN),
    listSettlements(db, providerId, SETTLEMENTS_SHOWN),
    countPlans(db, providerId),
  ])
  return { totals, retries, settlements, planCount }
}

export async function readDashboard(context: Context, user: UserRow): Promise<Dashboard> {
  const month = monthOf(localDate(context.clock.now(), user.timeZone))
  const provider = await findProviderOf(context.db, user.id)
  const { totals, retries, settlements, planCount } = provider
    ? await readBooks(context.db, provider.id, month)
    : { totals: [], retries: [], settlements: [], planCount: 0 }

  const payoutCurrency = provider?.payoutCurrency ?? user.defaultCurrency
  const currencies = new Set(totals.flatMap(({ bucket, total }) => (bucket && total ? bucket : [])))
  currencies.delete(payoutCurrency)
  return {
    ...figuresIn(payoutCurrency, totals, month),
    otherCurrencies: [...currencies].sort().map((currency) => figuresIn(currency, totals, month)),
    activeCustomers: sum(totals, FIGURES.activeCustomers),
    awaitingRetry: sum(totals, FIGURES.awaitingRetry),
    retries: retries.map(subscriptionView),
    settlements: settlements.map(settlementView),
    planCount,
    testMode: context.billing.testMode,
  }
}

export async function pageSettlements(
  { db }: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<Settlement>> {
  const provider = await findProviderOf(db, userId)
  const rows = provider ? await listSettlements(db, provider.id, query.limit + 1, query.cursor) : []
  return pageOf(rows.map(settlementView), query.limit, ({ id }) => id)
}
