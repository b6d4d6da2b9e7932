import { localDate, MINUTE_MS } from '@dueday/dates'
import { balancesOf, personName, type Balance, type SplitView } from '@dueday/domain'
import { totalsByCurrency } from '@dueday/money'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { now, useToday } from '@/shared/clock'
import { usePersonalData } from '@/shared/store'
import { overviewOf } from './overview'
import { amountsText } from './texts'

/** The present to the quarter hour, in which steps a day can begin anywhere. */
function useQuarterHour(): number {
  useToday()
  const step = 15 * MINUTE_MS
  return Math.floor(now() / step) * step
}

/** The date in the owner's zone, so that everyone in a split sees the same balances. */
export function useSplitToday(split: SplitView | undefined) {
  return localDate(useQuarterHour(), split?.timeZone ?? 'UTC')
}

export function useSplitOfExpense(expenseId: string): SplitView | undefined {
  const { splits, userId } = usePersonalData()
  return splits.find((split) => split.expenseId === expenseId && split.ownerId === userId)
}

export function useOverview() {
  const { splits, userId } = usePersonalData()
  const instant = useQuarterHour()
  return useMemo(() => overviewOf(splits, userId, instant), [splits, userId, instant])
}

function unsettled(balances: Balance[], sign: 1 | -1) {
  const counted = ({ amounts }: Balance) => amounts.filter((one) => one.amountMinor * sign > 0)
  const concerned = balances.filter((balance) => counted(balance).length > 0)
  const people = concerned.map(({ person }) => personName(person)).join(', ')
  return people && { people, amount: amountsText(totalsByCurrency(concerned.flatMap(counted))) }
}

/** What deleting an expense would do to its split, or `null` if nothing. */
export function useOwedWarning(expenseId: string): string | null {
  const { t } = useTranslation('splits')
  const split = useSplitOfExpense(expenseId)
  const today = useSplitToday(split)
  const balances = useMemo(
    () => (split ? [...balancesOf(split, today).values()] : []),
    [split, today],
  )
  const [debts, credits] = [unsettled(balances, 1), unsettled(balances, -1)]
  const warnings = [debts && t('owedWarning', debts), credits && t('creditWarning', credits)]
  return (
    warnings.filter(Boolean).join(' ') || (split?.status === 'running' ? t('sharedWarning') : null)
  )
}
