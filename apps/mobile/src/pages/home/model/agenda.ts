import type { CalendarDate } from '@dueday/dates'
import { dueDateOn, trialsEndingSoon, type Entry, type PersonalData } from '@dueday/domain'
import { inDueOrder } from '@/entities/entry'
import { remembered, rememberedCommitments } from '@/shared/store'

export const SECTION_ROWS = 5

/** For each bill, the latest date that the user ticked off today. */
const ticksToday = remembered(({ expenses }, today) =>
  expenses.flatMap((expense) => {
    let latest
    for (const date in expense.marks) {
      const mark = expense.marks[date]
      if (mark?.on !== today || mark.state !== 'paid' || (latest && latest.date > date)) continue
      latest = { source: 'expense' as const, refId: expense.id, expense, date, at: mark.at }
    }
    return latest ?? []
  }),
)

/** The latest first. */
export function paidToday(data: PersonalData, today: CalendarDate): Entry[] {
  const commitments = rememberedCommitments(data, today)
  return [...ticksToday(data, today)]
    .sort((a, b) => b.at - a.at)
    .slice(0, SECTION_ROWS)
    .flatMap(({ expense, date }) => {
      const commitment = commitments.find(({ refId }) => refId === expense.id)
      const due = dueDateOn(expense, date, today)
      return commitment && due ? { ...commitment, ...due } : []
    })
}

/** Each bill, share and subscription appears by its earliest open date. */
export function agendaOf(data: PersonalData, today: CalendarDate) {
  const commitments = rememberedCommitments(data, today)
  const open = inDueOrder(commitments)
    .map(({ next }) => next)
    .filter((next) => next !== null)
  const overdue = open.filter(({ date }) => date < today)
  return {
    overdue,
    next: open.slice(overdue.length, overdue.length + SECTION_ROWS),
    trials: trialsEndingSoon(commitments, today),
  }
}
