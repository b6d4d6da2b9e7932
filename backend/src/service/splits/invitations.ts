import { DAY_MS } from '@dueday/dates'
import {
  billPrice,
  isSeated,
  OWNER_SEAT,
  personName,
  reach,
  rosterOf,
  seatById,
  type Seat,
  type Split,
} from '@dueday/domain'
import { formatMoney } from '@dueday/money'
import type { UserRow } from '../../repository/tables/accounts'
import { findUserByEmail } from '../../repository/users'
import type { Context } from '../context'
import { spendUses, type Caller, type RateLimit } from '../rate-limit'
import { LOCALE, texts } from '../texts'
import type { Work } from '../work'
import { invitationLink } from './views'

const INVITATIONS: RateLimit = {
  name: 'invitations',
  windowMs: DAY_MS,
  perAccountAndClient: 200,
  perAccount: 200,
  perClient: 1000,
}

/** Each invitation is a mail to an address that the caller chose. */
export async function spendInvitations(context: Context, caller: Caller, count: number) {
  if (count > 0) await spendUses(context, INVITATIONS, caller, count)
}

function mailInvitation(work: Work, split: Split, { id, email, token }: Seat): void {
  if (!token) return
  const owner = seatById(split, OWNER_SEAT)
  const { amountMinor, currency } = billPrice(split.bill)
  const shareMinor = rosterOf(split).find(({ person }) => person.id === id)?.shareMinor ?? 0
  const words = {
    owner: personName(owner),
    ownerEmail: owner.email,
    name: split.bill.name,
    amount: formatMoney(amountMinor, currency, LOCALE),
    share: formatMoney(shareMinor, currency, LOCALE),
    link: invitationLink(work.context, split.id, token),
  }
  work.mail({
    to: email,
    subject: texts.t('splits:mail.subject', words),
    text: texts.t('splits:mail.text', words),
  })
}

/** Hands the open invitation of the user's address to them, if they have proved that address. */
export function reachUser(split: Split, user: UserRow): Split {
  if (user.emailVerifiedAt === null || user.deletionRequestedAt !== null) return split
  const seated = split.seats.filter(isSeated)
  const seat = seated.find(({ email, userId }) => email === user.email && !userId)
  const isInAlready = seated.some(({ userId }) => userId === user.id)
  return seat && !isInAlready ? reach(split, seat.id, user) : split
}

/** Mails each seat its link, and returns the split with the accounts that could be reached. */
export async function sendInvitations(work: Work, split: Split, seats: Seat[]): Promise<Split> {
  let reached = split
  for (const seat of seats) {
    mailInvitation(work, split, seat)
    const user = await findUserByEmail(work.db, seat.email)
    if (user) reached = reachUser(reached, user)
  }
  return reached
}
