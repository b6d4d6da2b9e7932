import { randomUUID } from 'node:crypto'
import type { SplitSummary, SyncResponse } from '@dueday/api'
import { FIRST_DATE } from '@dueday/dates'
import { billFields } from '@dueday/sync/testing'
import { DECLINING_CARD } from '../../backend/src/gateways/billing/test-card'
import {
  account,
  openCheckout,
  PASSWORD,
  pdfUpload,
  subscribe,
  TEST_CARD,
  type Account,
} from '../support/http'
import type { Installation } from '../support/installation'
import type { Route } from './contract'
import { DUE_DATE, fieldsOf, type Known } from './requests'

const INVITATION_ROUTES = /\/(?:invitation|accept|decline|leave)$/

const addBill = ({ call }: Account, mark: string) =>
  call('POST', '/expenses', billFields({ name: mark, note: mark, startDate: DUE_DATE }))

const addPlan = ({ call }: Account) =>
  call('POST', '/plans', { name: 'Yoga', amountMinor: 4000, interval: 'monthly' })

async function addSplit(owner: Account, mark: string, email: string) {
  const { id: expenseId } = await addBill(owner, mark)
  const members = [{ email: owner.user.email }, { email }]
  const request = { expenseId, method: 'equal', members }
  const split = await owner.call<SplitSummary>('POST', '/splits', request)
  return { ...request, id: split.id, token: split.members.at(-1)?.inviteUrl?.split('token=')[1] }
}

const accept = ({ call }: Account, { id, token }: Awaited<ReturnType<typeof addSplit>>) =>
  call('POST', `/splits/${id}/accept`, { token })

const createsBill = ({ schema }: Route) =>
  fieldsOf(schema).some((field) => field.schema.const === 'create')

/** A user with one of everything, whom `host` has invited. `mark` is in all their private text. */
export async function furnishAccount(site: Installation, host: Account, mark: string) {
  const email = `${mark}-${randomUUID()}@faults.test`
  const friendEmail = `friend-of-${email}`
  const owner = await account(site, email, 'signup')
  const { call } = owner
  await call('PUT', '/provider', { businessName: 'Studio', payoutCurrency: 'USD' })
  const [plan, openPlan, unsharedBill, split, invitation] = await Promise.all([
    addPlan(owner),
    addPlan(owner),
    addBill(owner, mark),
    addSplit(owner, mark, friendEmail),
    addSplit(host, 'Flat', email),
    call('PUT', '/budgets/2027-01', { totalLimitMinor: 1_000_000 }),
  ])
  const { expenseId, members } = split
  const attachment = await call(
    'POST',
    `/attachments?expenseId=${expenseId}&name=${mark}`,
    pdfUpload(100),
  )
  const subscriptionId = await subscribe(owner, plan.id, DECLINING_CARD)
  const checkout = await openCheckout(owner, openPlan.id)
  const [alert] = await owner.list<{ id: string }>('/notifications')

  /** By the first part of the paths that take them. */
  const ids: Record<string, string | undefined> = {
    me: owner.user.id,
    expenses: expenseId,
    splits: split.id,
    attachments: attachment.id,
    plans: plan.id,
    subscriptions: subscriptionId,
    customers: subscriptionId,
    checkouts: checkout.id,
    notifications: alert?.id,
  }

  function knownFor(route: Route): Known {
    const { path } = route
    const emails: Record<string, string> = {
      '/auth/signup': `${randomUUID()}@faults.test`,
      '/auth/login': email,
    }
    const values: Record<string, unknown> = {
      ...TEST_CARD,
      email: emails[path] ?? friendEmail,
      password: PASSWORD,
      currentPassword: PASSWORD,
      currency: 'USD',
      payoutCurrency: 'USD',
      month: '2027-01',
      expenseId: path === '/splits' ? unsharedBill.id : createsBill(route) ? undefined : expenseId,
      planId: openPlan.id,
      members,
      token: invitation.token,
      secret: checkout.path.split('/').at(-1),
      file: 'receipt.pdf',
    }
    const ownId = INVITATION_ROUTES.test(path) ? invitation.id : ids[path.split('/')[1] ?? '']
    return (name, [part]) =>
      values[name] ?? (part === 'path' && /id$/i.test(name) ? ownId : undefined)
  }

  /** Only a member can leave, and only one who is late can be nudged. */
  async function prepareFor({ path }: Route) {
    if (path.endsWith('/leave')) await accept(owner, invitation)
    if (!path.endsWith('/nudge')) return
    await accept(await account(site, friendEmail, 'signup'), split)
    await call('PATCH', `/expenses/${expenseId}`, { startDate: FIRST_DATE, correction: true })
    await call('PUT', `/splits/${split.id}`, {
      method: 'equal',
      members,
      includeRunningPeriod: true,
    })
  }

  return { owner, knownFor, prepareFor, ids: [...new Set(Object.values(ids))] }
}

/** The account's records, as its phone and its lists would show them. */
export async function snapshot({ call, list }: Account) {
  const pull = { cursor: 0, sentAt: 0, edits: [] }
  const { changes } = await call<Pick<SyncResponse, 'changes'>>('POST', '/sync', pull)
  // A sync gives its records in no particular order.
  for (const { saved } of Object.values(changes)) saved.sort((a, b) => (a.id < b.id ? -1 : 1))
  const lists = ['/expenses', '/splits', '/customers', '/notifications']
  return { changes, lists: await Promise.all(lists.map(list)) }
}
