import type { CalendarDate } from '@dueday/dates'
import { commitmentsOf, type Commitment, type Expense, type PersonalData } from '@dueday/domain'

type Memory = {
  today: CalendarDate
  splits: PersonalData['splits']
  known: WeakMap<Expense, Commitment>
}

let memory: Memory | undefined

/**
 * `commitmentsOf`, worked out only for the expenses that changed. The store replaces a record when
 * it changes, so the others keep their commitment, and their rows need not be drawn again.
 */
export function rememberedCommitments(data: PersonalData, today: CalendarDate): Commitment[] {
  if (memory?.today !== today || memory.splits !== data.splits) {
    memory = { today, splits: data.splits, known: new WeakMap() }
  }
  const { known } = memory
  const changed = new Map(
    data.expenses.filter((each) => !known.has(each)).map((each) => [each.id, each]),
  )
  const others: Commitment[] = []
  for (const commitment of commitmentsOf({ ...data, expenses: [...changed.values()] }, today)) {
    const expense = commitment.source === 'expense' && changed.get(commitment.refId)
    if (expense) known.set(expense, commitment)
    else others.push(commitment)
  }
  return [...data.expenses.flatMap((expense) => known.get(expense) ?? []), ...others]
}
