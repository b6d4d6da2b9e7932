import { DAY_MS } from '@dueday/dates'
import {
  balancesOf,
  isSeated,
  OWNER_SEAT,
  personKey,
  splitAlert,
  vacate,
  withSeat,
  type Seat,
  type Split,
} from '@dueday/domain'
import type { Context } from '../context'
import { spendUses, type Caller, type RateLimit } from '../rate-limit'
import { conflict } from '../refusal'
import { requireOwner, seatOfAddress, withSplit, type Turn } from './access'
import { sendInvitations, spendInvitations } from './invitations'
import { saveSplit } from './save'
import { summaryAfter } from './summary'

const RESENDS: RateLimit = {
  name: 'resends',
  windowMs: DAY_MS,
  perAccountAndClient: 3,
  perAccount: 3,
  perClient: 1000,
}

type Act = (turn: Turn, seat: Seat) => Split | Promise<Split>

/** Makes a route's service of something that the owner does to one other person. */
function ownerAction(act: Act) {
  return (context: Context, { account: userId }: Caller, id: string, email: string) =>
    withSplit(context, userId, id, async (turn) => {
      requireOwner(turn.split, userId)
      const after = await act(turn, seatOfAddress(turn.split, email))
      await saveSplit(turn.work, turn.split, after)
      return summaryAfter(turn, after)
    })
}

function requireInvited({ state }: Seat): void {
  if (state !== 'invited') throw conflict('not_invited', 'This invitation is no longer open')
}

const resend = ownerAction(({ work, split }, seat) => {
  requireInvited(seat)
  return sendInvitations(work, split, [seat])
})

export async function resendInvitation(
  context: Context,
  caller: Caller,
  id: string,
  email: string,
) {
  await spendUses(context, RESENDS, { ...caller, account: `${caller.account} ${email}` })
  await spendInvitations(context, caller, 1)
  return resend(context, caller, id, email)
}

export const withdrawInvitation = ownerAction(({ split, today }, seat) => {
  requireInvited(seat)
  return vacate(split, seat.id, 'withdrawn', today)
})

export const removeMember = ownerAction(({ split, today }, seat) => {
  if (seat.id === OWNER_SEAT) throw conflict('owner_cannot_leave', 'The owner can’t be removed')
  return isSeated(seat) ? vacate(split, seat.id, 'removed', today) : split
})

export const nudgeMember = ownerAction(({ work, split, today }, seat) => {
  const balance = balancesOf(split, today).get(personKey(seat))
  const owed = balance?.amounts.find(({ amountMinor }) => amountMinor > 0)
  if (!seat.joined || !seat.userId) throw conflict('not_joined', 'They have not accepted yet')
  if (!owed || !balance?.lateSince) throw conflict('not_late', 'They are not late with anything')
  if (seat.nudgedOn === today) throw conflict('nudged_today', 'They were reminded today already')

  const news = { message: 'splitNudge', params: { ...owed }, occasion: today, about: 'nudge' }
  work.alert(seat.userId, splitAlert(split, { type: 'split_request', ...news }), { mail: true })
  return withSeat(split, seat.id, { nudgedOn: today })
})
