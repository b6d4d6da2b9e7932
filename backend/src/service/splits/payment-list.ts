import type { Page, PageQuery, SharePayment } from '@dueday/api'
import { FIRST_DATE } from '@dueday/dates'
import {
  listedThrough,
  OWNER_SEAT,
  periodsFrom,
  type Line,
  type Period,
  type SplitFacts,
} from '@dueday/domain'
import type { Context } from '../context'
import { pageOf } from '../paging'
import { invalid } from '../refusal'
import { readView } from './access'

export function toPayment(
  split: SplitFacts,
  period: Period,
  line: Line,
  email: string,
): SharePayment {
  const { shareMinor, paidMinor, waivedMinor, owedMinor } = line
  // Paying the bill pays the owner's own share of it.
  const mark = line.seat === OWNER_SEAT && period.state === 'paid' && split.bill.marks[period.date]
  const at = line.paidAt ?? (mark && mark.state === 'paid' ? (mark.since ?? mark.at) : null)
  const paidAt = at === null ? null : new Date(at).toISOString()
  return {
    dueDate: period.date,
    email,
    shareMinor,
    currency: period.currency,
    paidAt,
    paidMinor,
    waivedMinor,
    owedMinor,
  }
}

/** Oldest first. Only the dates of the page are worked out, however long the history. */
export async function listSharePayments(
  context: Context,
  userId: string,
  id: string,
  { limit, cursor = `${FIRST_DATE}.0` }: PageQuery,
): Promise<Page<SharePayment>> {
  const { view, today } = await readView(context, userId, id)
  const [, from, passed] =
    /^((?:19|2[01])\d\d-(?:0[1-9]|1[0-2])-[0-3]\d)\.(\d+)$/.exec(cursor) ?? []
  if (!from) throw invalid({ cursor: 'Give the cursor of the page before' })

  const emails = new Map(view.seats.map((seat) => [seat.id, seat.email]))
  const rows: { payment: SharePayment; cursor: string }[] = []
  for (const period of periodsFrom(view, from, today, listedThrough(view, today))) {
    for (const [index, line] of period.lines.entries()) {
      const email = emails.get(line.seat)
      if (email === undefined || (period.date === from && index < Number(passed))) continue
      rows.push({
        payment: toPayment(view, period, line, email),
        cursor: `${period.date}.${index + 1}`,
      })
    }
    if (rows.length > limit) break
  }
  const { items, nextCursor } = pageOf(rows, limit, (row) => row.cursor)
  return { items: items.map(({ payment }) => payment), nextCursor }
}
