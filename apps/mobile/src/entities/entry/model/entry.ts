import type { CalendarDate } from '@dueday/dates'
import type { Commitment, Entry } from '@dueday/domain'

type Ref = Pick<Entry, 'source' | 'refId'>

const ROUTES = { expense: 'expense', share: 'split', subscription: 'subscription' } as const

export const entryHref = ({ source, refId }: Ref) => `/${ROUTES[source]}/${refId}` as const

export const isOverdue = (next: { date: CalendarDate } | null, today: CalendarDate) =>
  next !== null && next.date < today

export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0)

/** Soonest first, then those with nothing due. Ties keep one order on every device. */
export function byNextDue(a: Commitment, b: Commitment): number {
  return (
    compareText(a.next?.date ?? '~', b.next?.date ?? '~') ||
    compareText(a.name, b.name) ||
    compareText(a.refId, b.refId)
  )
}
