import type { CalendarDate } from '@dueday/dates'
import {
  dueDateOn,
  trialsEndingSoon,
  type Commitment,
  type Entry,
  type Expense,
} from '@dueday/domain'
import { byNextDue, isOverdue } from '@/entities/entry'

export const SECTION_ROWS = 5

export interface Agenda {
  overdue: Entry[]
  next: Entry[]
  paidToday: Entry[]
  trials: Commitment[]
}

/** What the user ticked off today, the latest first and one date for each bill. */
function paidToday(expenses: Expense[], commitments: Commitment[], today: CalendarDate): Entry[] {
  const ticks = []
  for (const expense of expenses) {
    let latest
    for (const date in expense.marks) {
      const mark = expense.marks[date]
      if (mark?.on !== today || mark.state !== 'paid') continue
      if (!latest || date > latest.date) latest = { expense, date, at: mark.at }
    }
    if (latest) ticks.push(latest)
  }
  return ticks
    .sort((a, b) => b.at - a.at)
    .slice(0, SECTION_ROWS)
    .flatMap(({ expense, date }) => {
      const commitment = commitments.find(({ refId }) => refId === expense.id)
      const due = dueDateOn(expense, date, today)
      return commitment && due ? { ...commitment, ...due } : []
    })
}

/** Each bill, share and subscription appears by its earliest open date. */
export function agendaOf(
  expenses: Expense[],
  commitments: Commitment[],
  today: CalendarDate,
): Agenda {
  const open = [...commitments].sort(byNextDue).flatMap(({ next }) => next ?? [])
  const overdue = open.filter((entry) => isOverdue(entry, today))
  return {
    overdue,
    next: open.slice(overdue.length, overdue.length + SECTION_ROWS),
    paidToday: paidToday(expenses, commitments, today),
    trials: trialsEndingSoon(commitments, today),
  }
}
