import { copyFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, onTestFinished, test } from 'vitest'
import { onPostgres, openTestDatabase } from '../testing/database'
import { LEASE } from '../testing/fixture/household'
import { readEverything } from '../testing/fixture/read-everything'
import { address, openStage, PASSWORD } from '../testing/fixture/stage'
import { FIXTURES } from '../testing/fixture/stored'
import { APPROVING } from '../testing/fixture/studio'
import { scratchFolder } from '../testing/installation'
import { openSqlite } from './database/sqlite'
import { withSoleAccess } from './transfer/sqlite-file'
import { copyToPostgres } from './transfer/to-postgres'

/** On PostgreSQL the rows arrive under their old schema, so that the migrations run there too. */
async function load(source: string) {
  const file = join(scratchFolder(), 'dueday.sqlite')
  copyFileSync(source, file)
  if (onPostgres) {
    const { database } = await openTestDatabase()
    await withSoleAccess(file, (sqlite) => copyToPostgres(sqlite, database.db))
    return database
  }
  const database = openSqlite(file)
  onTestFinished(() => database.db.destroy())
  return database
}

const field = (name: string) => (item: any) => item[name]

describe.each(FIXTURES)('$name', (fixture) => {
  async function open() {
    const stage = await openStage(await load(fixture.file), fixture.now)
    const as = (role: string) => stage.client(fixture.tokens[role])
    const list = async (role: string, url: string): Promise<any[]> =>
      (await as(role).call('GET', `${url}?limit=1000`)).items
    return { ...stage, as, list }
  }

  test('every session gets every answer that it got then', async () => {
    const { as } = await open()
    for (const [role, answers] of Object.entries<object>(fixture.answers)) {
      expect(await readEverything(as(role)), role).toMatchObject(answers)
    }
  })

  test('bills keep their texts, prices, payments and files', async () => {
    const { as, list } = await open()
    const { rent, power } = fixture.bills
    const owner = as('owner')
    expect(await owner.call('GET', `/expenses/${rent}`)).toMatchObject({
      amountMinor: 130_001,
      note: 'Door "B"\n4\\5 🏠',
      nextDueDate: '2027-03-31',
    })
    const paid = async (id: string) =>
      (await list('owner', `/expenses/${id}/payments`))
        .filter(({ state }) => state === 'paid')
        .map(({ dueDate, amountMinor }) => `${dueDate} ${amountMinor}`)
        .sort()
    expect(await paid(rent)).toEqual(['2027-01-31 120001', '2027-02-28 130001'])
    expect(await paid(power)).toEqual(['2027-01-10 8340'])
    const { items } = await owner.call('GET', `/attachments?expenseId=${rent}`)
    expect((await owner.request('GET', `/attachments/${items[0].id}/file`)).rawPayload).toEqual(
      LEASE,
    )
  })

  test('a password, a code, an invitation and an open checkout still work', async () => {
    const { as, client, enterCard, list } = await open()
    const { call } = client()
    const { user } = await call('POST', '/auth/login', {
      email: address('owner'),
      password: PASSWORD,
    })
    expect(user).toMatchObject({ displayName: 'Owner', timeZone: 'Europe/Berlin', reminderHour: 8 })

    const { token } = await call('POST', '/auth/code', {
      email: address('invited'),
      code: fixture.code,
    })
    await client(token).call('POST', fixture.invitation.url, { token: fixture.invitation.token })
    expect((await client(token).call('GET', '/splits')).items).toHaveLength(1)

    await enterCard(fixture.checkoutUrl, APPROVING)
    expect(await list('newcomer', '/subscriptions')).toMatchObject([{ state: 'active' }])
    expect((await as('provider').call('GET', '/provider/dashboard')).activeCustomers).toBe(2)
  })

  test('a phone’s cursor still holds, and its repeated edit changes nothing', async () => {
    const { call } = (await open()).as('owner')
    const { cursor, edit, bills } = fixture
    const sync = (edits: object[]) => call('POST', '/sync', { cursor, sentAt: edit.at, edits })
    const idle = await sync([])
    expect([idle.changes, idle.cursor, idle.reset]).toEqual([{}, cursor, undefined])
    await call('PATCH', `/expenses/${bills.power}`, { note: 'Meter 8' })
    expect((await sync([edit])).changes.expense.saved).toMatchObject([{ id: bills.power }])
    expect((await call('GET', `/expenses/${bills.power}`)).note).toBe('Meter 8')
  })

  test('the work that was waiting is done, once', async () => {
    const { client, list, moveTo, lastMail } = await open()
    await moveTo('2027-04-01T00:00:00Z')

    expect(lastMail('invited', /\b(\d{6})\b/)).toBe(fixture.code)

    const alerts = await list('owner', '/notifications')
    const ofRent = alerts.filter(
      ({ refId, type }) => refId === fixture.bills.rent && type === 'due_soon',
    )
    expect(ofRent.map(field('sentAt')).sort()).toEqual([
      '2027-01-28T07:00:00.000Z',
      '2027-02-25T07:00:00.000Z',
      '2027-03-28T06:00:00.000Z',
    ])

    const charges: Record<string, string> = {}
    for (const { id, payerName, state } of await list('provider', '/customers')) {
      const results = (await list('provider', `/standin/gateway/${id}`)).map(field('result'))
      charges[payerName] = `${state}, paid ${results.filter((one) => one === 'success').length}`
    }
    expect(charges).toEqual({
      recovered: 'active, paid 3',
      failed: 'failed, paid 0',
      cancelled: 'cancelled, paid 1',
      'past-due': 'active, paid 2',
      unanswered: 'active, paid 2',
      trialing: 'active, paid 1',
    })
    expect(await list('provider', '/provider/settlements')).toHaveLength(9)

    const again = { email: address('leaving'), password: PASSWORD }
    expect((await client().call('POST', '/auth/signup', again)).user.deletionRequestedAt).toBeNull()
  })
})
