import type { BalanceSettlement, NewSplit, SharePaymentPut, SplitChange } from '@dueday/api'
import type { CalendarDate } from '@dueday/dates'
import { api, unwrap } from '@/shared/api'
import { syncNow } from '@/shared/store'

const at = (id: string) => ({ path: { id } })

/** Screens draw from the store, which must show the outcome, or what stood in its way. */
const thenSync = <Result>(call: Promise<Result>) => call.finally(syncNow)

export async function createSplit(body: NewSplit) {
  // The bill, or its new price, may still be waiting on this phone.
  await syncNow()
  return thenSync(unwrap(api.POST('/splits', { body })))
}

export async function changeSplit(id: string, body: SplitChange) {
  await syncNow()
  return thenSync(unwrap(api.PUT('/splits/{id}', { params: at(id), body })))
}

export const stopSplit = (id: string) =>
  thenSync(unwrap(api.DELETE('/splits/{id}', { params: at(id) })))

export const leaveSplit = (id: string) =>
  thenSync(unwrap(api.POST('/splits/{id}/leave', { params: at(id) })))

export const readInvitation = (id: string, token?: string) =>
  unwrap(api.POST('/splits/{id}/invitation', { params: at(id), body: { token } }))

export const answerInvitation = (id: string, answer: 'accept' | 'decline', token?: string) =>
  thenSync(unwrap(api.POST(`/splits/{id}/${answer}`, { params: at(id), body: { token } })))

export const actOnMember = (
  id: string,
  action: 'resend' | 'withdraw' | 'remove' | 'nudge',
  email: string,
) => thenSync(unwrap(api.POST(`/splits/{id}/${action}`, { params: at(id), body: { email } })))

export const settleUp = (id: string, body: BalanceSettlement) =>
  thenSync(unwrap(api.POST('/splits/{id}/settle', { params: at(id), body })))

export async function putShare(id: string, dueDate: CalendarDate, body: SharePaymentPut) {
  const params = { path: { id, dueDate } }
  await thenSync(unwrap(api.PUT('/splits/{id}/payments/{dueDate}', { params, body })))
}

export const markSharePaid = (id: string, dueDate: CalendarDate, paid: boolean) =>
  putShare(id, dueDate, { paid })
