import type { Invitation } from '@dueday/api'
import {
  accept,
  balancesOf,
  isSeated,
  OWNER_SEAT,
  personKey,
  personName,
  reach,
  rosterOf,
  seatById,
  vacate,
  type Seat,
  type Split,
} from '@dueday/domain'
import { findSplits } from '../../repository/splits'
import type { Context } from '../context'
import { conflict, notFound } from '../refusal'
import { digest } from '../secrets'
import { ownSeat, splitToday, withSplit } from './access'
import { saveSplit } from './save'
import { billSummary, summaryAfter } from './summary'

/** The seat that a link opens, or else the one that the caller has. */
function answeringSeat(split: Split, userId: string, token: string | undefined): Seat {
  // Digests are compared, so that the time this takes says nothing of a token.
  const given = token && digest(token)
  const linked = split.seats.find((seat) => seat.token && digest(seat.token) === given)
  const own = split.seats.find((seat) => isSeated(seat) && seat.userId === userId)
  if (own?.id === OWNER_SEAT || (own && linked && own !== linked)) {
    throw conflict('already_in_split', 'You are in this split already')
  }
  const seat = linked ?? own
  if (!seat) throw notFound('split')
  return seat
}

export async function showInvitation(
  context: Context,
  userId: string,
  id: string,
  token?: string,
): Promise<Invitation> {
  const [split] = await findSplits(context.db, [id])
  if (!split) throw notFound('split')
  const seat = answeringSeat(split, userId, token)
  if (seat.state !== 'invited') throw notFound('invitation')
  const today = splitToday(split, context.clock.now())
  const owner = seatById(split, OWNER_SEAT)
  const roster = rosterOf(split)
  return {
    ...billSummary(split.bill, today),
    ownerName: personName(owner),
    ownerEmail: owner.email,
    email: seat.email,
    people: roster.length,
    shareMinor: roster.find(({ person }) => person === seat)?.shareMinor ?? 0,
    owed: (balancesOf(split, today).get(personKey(seat))?.amounts ?? []).filter(
      (one) => one.amountMinor > 0,
    ),
  }
}

export function acceptInvitation(context: Context, userId: string, id: string, token?: string) {
  return withSplit(context, userId, id, async (turn) => {
    const { work, user, split } = turn
    const seat = answeringSeat(split, userId, token)
    const after = seat.state === 'invited' ? accept(split, seat.id, user) : split
    await saveSplit(work, split, after)
    return summaryAfter(turn, after)
  })
}

export function declineInvitation(context: Context, userId: string, id: string, token?: string) {
  return withSplit(context, userId, id, async ({ work, user, split, today }) => {
    const seat = answeringSeat(split, userId, token)
    // Declining cancels past shares, which someone who had accepted must not be able to do.
    if (seat.state !== 'invited')
      throw conflict('already_accepted', 'You have accepted. Leave the split instead')
    await saveSplit(work, split, vacate(reach(split, seat.id, user), seat.id, 'declined', today))
  })
}

/** Leaving before accepting is declining, and leaving again changes nothing. */
export function leaveSplit(context: Context, userId: string, id: string) {
  return withSplit(context, userId, id, async ({ work, split, today }) => {
    const seat = ownSeat(split, userId)
    if (seat.id === OWNER_SEAT)
      throw conflict('owner_cannot_leave', 'The owner can’t leave. End the split instead')
    if (!isSeated(seat)) return
    await saveSplit(work, split, vacate(split, seat.id, seat.joined ? 'left' : 'declined', today))
  })
}
