import type { CalendarDate } from '@dueday/dates'
import type { Entry, Expense, PersonalData } from '@dueday/domain'

type Derive<Item> = (data: PersonalData, today: CalendarDate) => Item[]

type Memory<Item> = {
  data: PersonalData
  today: CalendarDate
  known: WeakMap<Expense, Item[]>
  items: Item[]
}

/**
 * Makes `derive` work on only the expenses that changed. The store replaces a record when it
 * changes, so the others keep their items, and their rows need not be drawn again.
 */
export function remembered<Item extends Pick<Entry, 'source' | 'refId'>>(
  derive: Derive<Item>,
): Derive<Item> {
  let last: Memory<Item> | undefined

  return (data, today) => {
    if (last?.data === data && last.today === today) return last.items
    const stillHolds = last?.today === today && last.data.splits === data.splits
    const known = (stillHolds && last?.known) || new WeakMap<Expense, Item[]>()

    const expenses = data.expenses.filter((expense) => !known.has(expense))
    const byId = new Map<string, Item[]>()
    expenses.forEach(({ id }) => byId.set(id, []))
    const others: Item[] = []
    derive({ ...data, expenses }, today).forEach((item) => {
      const owned = item.source === 'expense' ? byId.get(item.refId) : others
      owned?.push(item)
    })
    expenses.forEach((expense) => known.set(expense, byId.get(expense.id) ?? []))

    const items = data.expenses.flatMap((expense) => known.get(expense) ?? []).concat(others)
    last = { data, today, known, items }
    return items
  }
}
