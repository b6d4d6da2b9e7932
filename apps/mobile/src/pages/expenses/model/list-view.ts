import type { CalendarDate } from '@dueday/dates'
import { EXPENSE_STATUSES, type Category, type Commitment } from '@dueday/domain'
import { byNextDue, compareText, inDueOrder, isOverdue } from '@/entities/entry'
import { foldText } from '@/shared/lib/fold-text'

export const SORTS = ['due', 'amount', 'name'] as const
export const STATUS_FILTERS = ['overdue', ...EXPENSE_STATUSES] as const

export interface ListView {
  search: string
  sort: (typeof SORTS)[number]
  category: Category | 'all'
  status: (typeof STATUS_FILTERS)[number] | 'all'
}

export const NO_FILTERS = { search: '', category: 'all', status: 'all' } as const

export function sortCommitments(
  commitments: Commitment[],
  sort: ListView['sort'],
  defaultCurrency: string,
): Commitment[] {
  if (sort === 'due') return inDueOrder(commitments)
  // Amounts compare only within a currency, and the user's own leads.
  const keyOf = ({ name, currency }: Commitment) =>
    sort === 'name' ? foldText(name) : currency === defaultCurrency ? '' : currency
  return commitments
    .map((item) => ({ item, key: keyOf(item) }))
    .sort(
      (a, b) =>
        compareText(a.key, b.key) ||
        b.item.amountMinor - a.item.amountMinor ||
        byNextDue(a.item, b.item),
    )
    .map(({ item }) => item)
}

export function filterCommitments(
  commitments: Commitment[],
  { search, category, status }: Omit<ListView, 'sort'>,
  today: CalendarDate,
): Commitment[] {
  const words = foldText(search).split(/\s+/).filter(Boolean)
  return commitments.filter((item) => {
    if (category !== 'all' && item.category !== category) return false
    const hasStatus = status === 'overdue' ? isOverdue(item.next, today) : item.status === status
    if (status !== 'all' && !hasStatus) return false
    return words.every((word) => foldText(item.name).includes(word))
  })
}
