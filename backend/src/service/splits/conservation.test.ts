import { addDays } from '@dueday/dates'
import { balancesOf, dueDateOn } from '@dueday/domain'
import { totalsByCurrency } from '@dueday/money'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { monthlyBill, startServer } from '../../testing/server'
import { address, equally } from '../../testing/splits'

const CURRENCIES = ['JPY', 'USD', 'KWD']
const ROLES = ['first', 'second', 'third']
const KINDS = [
  'wait',
  'wait',
  'wait',
  'pay',
  'pay',
  'pay',
  'undo',
  'waive',
  'settle',
  'price',
  'currency',
  'cycle',
  'status',
  'correct',
  'skip',
  'arrange',
  'arrange',
  'accept',
  'decline',
  'leave',
  'remove',
  'end',
] as const

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(...KINDS),
    who: fc.nat(2),
    n: fc.integer({ min: 1, max: 99_999 }),
  }),
  { minLength: 25, maxLength: 25 },
)
type Step = typeof steps extends fc.Arbitrary<(infer One)[]> ? One : never

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0)
const pick = <T>(options: readonly T[], n: number) => options[n % options.length]!

function proposal(n: number, amountMinor: number) {
  const method = pick(['equal', 'percent', 'fixed'], n)
  const roles = ROLES.filter((_, index) => ((n % 7) + 1) & (1 << index))
  const whole = method === 'percent' ? 10_000 : amountMinor
  const parts = roles.map((_, index) => (n * (index + 7)) % (Math.floor(whole / 3) + 1))
  const members = equally(...roles).members.map((member, index) => {
    const weight = parts[index - 1] ?? whole - sum(parts)
    return {
      ...member,
      ...(method === 'percent' ? { percent: weight / 100 } : { shareMinor: weight }),
    }
  })
  return { method, members }
}

async function play(currency: string, all: Step[]) {
  let today = '2027-01-06'
  const server = await startServer()
  const owner = await server.signUpVerified(address('owner'))
  const members = []
  for (const role of ROLES) members.push(await server.signUpVerified(address(role)))
  const { id: expenseId } = await owner.post(
    '/expenses',
    monthlyBill({ currency, amountMinor: 10_001, cycle: 'weekly', startDate: today }),
  )
  const bill = `/expenses/${expenseId}`
  const url = `/splits/${(await owner.post('/splits', { expenseId, ...equally(...ROLES) })).id}`
  for (const member of members.slice(1)) await member.post(`${url}/accept`)

  const rowsNow = async (): Promise<any[]> =>
    (await owner.send('GET', `${url}/payments?limit=1000`)).body.items ?? []
  const synced = async (user: typeof owner) =>
    (await user.post('/sync', { cursor: 0, sentAt: 0, edits: [] })).changes

  for (const { kind, who, n } of all) {
    const member = members[who]!
    const { email } = member
    const before = await rowsNow()
    const date = pick([today, ...before.map(({ dueDate }) => dueDate)], n)
    const split = (await owner.send('GET', url)).body
    const payment = `${url}/payments/${date}`
    const acts = {
      wait: () =>
        server.anonymous.send('PUT', '/standin/clock', {
          to: `${(today = addDays(today, 1 + (n % 9)))}T08:00:00Z`,
          downtime: true,
        }),
      pay: () => (n % 2 ? member : owner).send('PUT', payment, { paid: true, email }),
      undo: () => member.send('PUT', payment, { paid: false }),
      waive: () => owner.send('PUT', payment, { paid: true, waived: true, email }),
      settle: () =>
        owner.send('POST', `${url}/settle`, {
          email,
          ...split.members?.find((one: any) => one.email === email)?.balance[0],
        }),
      price: () => owner.send('PATCH', bill, { amountMinor: n }),
      currency: () =>
        owner.send('PATCH', bill, { amountMinor: n, currency: pick(CURRENCIES, who) }),
      cycle: () =>
        owner.send('PATCH', bill, {
          cycle: pick(['weekly', 'monthly', 'custom'], n),
          customDays: 3,
        }),
      status: () =>
        owner.send('PATCH', bill, { status: pick(['paused', 'active', 'active', 'cancelled'], n) }),
      correct: () =>
        owner.send('PUT', `${bill}/payments/${date}`, { state: 'paid', amountMinor: n }),
      skip: () => owner.send('PUT', `${bill}/payments/${date}`, { state: 'skipped' }),
      arrange: async () => {
        const body = { expenseId, ...proposal(n, (await owner.get(bill)).amountMinor) }
        return split.ended === false
          ? owner.send('PUT', url, body)
          : owner.send('POST', '/splits', body)
      },
      accept: () => member.send('POST', `${url}/accept`),
      decline: () => member.send('POST', `${url}/decline`),
      leave: () => member.send('POST', `${url}/leave`),
      remove: () => owner.send('POST', `${url}/remove`, { email }),
      end: () => owner.send('DELETE', url),
    }
    const dayBefore = today
    expect((await acts[kind]()).status).toBeLessThan(kind === 'arrange' ? 300 : 500)

    const rows = await rowsNow()
    const { expense, split: views } = await synced(owner)
    for (const dueDate of new Set(rows.map((row) => row.dueDate))) {
      const shares = rows
        .filter((row) => row.dueDate === dueDate)
        .map(({ shareMinor }) => shareMinor)
      const due = dueDateOn(expense.saved[0], dueDate, today)
      expect(sum(shares)).toBe(due && due.state !== 'skipped' ? due.amountMinor : 0)
      expect(Math.min(...shares)).toBeGreaterThanOrEqual(0)
    }

    const rewritesPast = [
      'pay',
      'undo',
      'waive',
      'settle',
      'correct',
      'skip',
      'decline',
      'leave',
    ].includes(kind)
    const past = (list: any[]) => list.filter(({ dueDate }) => dueDate < dayBefore)
    if (!rewritesPast && rows.length > 0 && before.length > 0)
      expect(past(rows)).toEqual(past(before))

    // Counted afresh from the records: shares that have come due, less all that changed hands.
    const [view] = views.saved
    const balances = balancesOf(view, today)
    for (const one of members) {
      const owed = balances.get(one.id)?.amounts ?? []
      const [own] = (await synced(one)).split?.saved ?? []
      if (own) expect(balancesOf(own, today).get(one.id)?.amounts ?? []).toEqual(owed)
      const seats = view.seats
        .filter((seat: any) => seat.email === one.email)
        .map(({ id }: any) => id)
      const transfers = Object.entries<any[]>(view.transfers).flatMap(([day, list]) =>
        list.filter(({ seat }) => seats.includes(seat)).map((transfer) => ({ ...transfer, day })),
      )
      if (
        rows.length === 0 ||
        [...transfers.map(({ day }) => day), ...Object.keys(view.kept)].some((day) => day > today)
      )
        continue
      const shares = rows.filter((row) => row.email === one.email && row.dueDate <= today)
      const recount = totalsByCurrency([
        ...shares.map((row) => ({
          amountMinor: row.shareMinor - row.waivedMinor,
          currency: row.currency,
        })),
        ...transfers
          .filter((t) => t.kind === 'paid')
          .map((t) => ({ ...t, amountMinor: -t.amountMinor })),
      ])
      expect(owed).toEqual(recount.filter(({ amountMinor }) => amountMinor !== 0))
    }
  }
}

it.each(CURRENCIES)(
  'makes and loses no minor unit in any story that starts in %s',
  { timeout: 120_000 },
  (currency) => {
    const numRuns = Number(process.env.SPLIT_STORIES ?? 3)
    const seed = CURRENCIES.indexOf(currency)
    return fc.assert(
      fc.asyncProperty(steps, (all) => play(currency, all)),
      { seed, numRuns, endOnFailure: true },
    )
  },
)
