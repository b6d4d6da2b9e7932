import type { CalendarDate } from '@dueday/dates'
import type { Entry, Expense, PersonalData } from '@dueday/domain'

type Derive<Item> = (data: PersonalData, today: CalendarDate) => Item[]
type Owned = Pick<Entry, 'source' | 'refId'>

function deriveChanged<Item extends Owned>(
  derive: (data: PersonalData) => Item[],
  data: PersonalData,
  known: WeakMap<Expense, Item[]>,
): Item[] {
  const expenses = data.expenses.filter((expense) => !known.has(expense))
  const byId = new Map<string, Item[]>()
  expenses.forEach(({ id }) => byId.set(id, []))
  const others: Item[] = []
  derive({ ...data, expenses }).forEach((item) => {
    const group = item.source === 'expense' ? byId.get(item.refId) : others
    group?.push(item)
  })
  expenses.forEach((expense) => known.set(expense, byId.get(expense.id) ?? []))
  const none: Item[] = []
  return none.concat(...data.expenses.map((expense) => known.get(expense) ?? none), others)
}

/**
 * Makes `derive` work on only the expenses that changed, and give one list for one state of the
 * data. The store replaces a record when it changes, so the others keep their items, and their
 * rows need not be drawn again.
 */
export function remembered<Item extends Owned>(derive: Derive<Item>): Derive<Item> {
  let day: CalendarDate | undefined
  // A hidden tab may still ask about older data than the one in sight.
  let lists = new WeakMap<PersonalData, Item[]>()
  let bySplits = new WeakMap<PersonalData['splits'], WeakMap<Expense, Item[]>>()

  return (data, today) => {
    if (today !== day) [day, lists, bySplits] = [today, new WeakMap(), new WeakMap()]
    const known = bySplits.get(data.splits) ?? new WeakMap()
    const list = lists.get(data) ?? deriveChanged((part) => derive(part, today), data, known)
    bySplits.set(data.splits, known)
    lists.set(data, list)
    return list
  }
}
