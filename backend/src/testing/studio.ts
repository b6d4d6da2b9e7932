import { DAY_MS, HOUR_MS } from '@dueday/dates'
import { pino } from 'pino'
import type { LocalGateway } from '../gateways/billing/local-gateway'
import { DECLINING_CARD } from '../gateways/billing/test-card'
import { startServer } from './server'

export const CARDS = { approving: '4242 4242 4242 4242', declining: DECLINING_CARD }

const OPENING = Date.parse('2027-01-31T12:00:00Z')

/** An instant counted from noon on 31 January, when the studio opens. */
export const day = (days: number, hours = 0) =>
  new Date(OPENING + days * DAY_MS + hours * HOUR_MS).toISOString()

/** A server with one provider and one plan, and the means to act as its payers. */
export async function openStudio(planFields = {}) {
  const logged: string[] = []
  const log = pino({ level: 'trace' }, { write: (line: string) => logged.push(line) })
  const server = await startServer(day(0), { log })
  const gateway = server.context.billing as LocalGateway
  let people = 0

  async function newPerson(profile = {}) {
    people += 1
    const { send: call, ...user } = await server.signUpVerified(`person-${people}@standin.test`)
    await user.patch('/me', profile)
    const alerts = () => user.list('/notifications')
    return {
      ...user,
      call,
      alerts,
      alertTimes: async (type: string) =>
        (await alerts()).flatMap((alert) => (alert.type === type ? alert.sentAt : [])).sort(),
      mail: () => server.mailTo(user.email).slice(1),
    }
  }

  const provider = await newPerson()
  await provider.put('/provider', { businessName: 'Sunrise Studio', payoutCurrency: 'USD' })
  const addPlan = (fields = {}) =>
    provider.post('/plans', { name: 'Yoga', amountMinor: 4000, interval: 'monthly', ...fields })
  const plan = await addPlan(planFields)

  async function openPage(url: string, form?: Record<string, string>) {
    const { statusCode, body } = await server.api.inject({
      method: form ? 'POST' : 'GET',
      url: new URL(url).pathname,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: form && new URLSearchParams(form).toString(),
    })
    return { status: statusCode, text: body }
  }
  const postCard = (url: string, cardNumber: string, fields = {}) =>
    openPage(url, { cardNumber, expiry: '12/35', cvc: '123', ...fields })

  async function newPayer(profile = {}) {
    const person = await newPerson(profile)
    const openCheckout = async (request: object = { planId: plan.id }) =>
      (await person.call('POST', '/checkouts', request)).body

    /** The payer's helpers act on the subscription that they made last. */
    const payer = {
      ...person,
      subscriptionId: '',
      openCheckout,
      /** Returns false if the checkout is refused. */
      async subscribe({ planId = plan.id, card = CARDS.approving } = {}) {
        const { id, url } = await openCheckout({ planId })
        if (!url) return false
        await postCard(url, card)
        payer.subscriptionId = (await person.get(`/checkouts/${id}`)).subscriptionId
        return true
      },
      async replaceCard(card: string) {
        await postCard((await openCheckout({ subscriptionId: payer.subscriptionId })).url, card)
      },
      subscriptions: () => person.list('/subscriptions'),
      subscription: () => provider.get(`/customers/${payer.subscriptionId}`),
      cancel: () => person.call('POST', `/subscriptions/${payer.subscriptionId}/cancel`),
      script: (...next: string[]) =>
        server.anonymous.put(`/standin/gateway/${payer.subscriptionId}`, { next }),
      ledger: async () =>
        (await server.anonymous.list(`/standin/gateway/${payer.subscriptionId}`)).map(
          ({ result }) => result,
        ),
    }
    return payer
  }

  return {
    server,
    gateway,
    provider,
    plan,
    addPlan,
    newPayer,
    postCard,
    getPage: openPage,
    moveTo: server.moveClock,
    changePlan: (patch: object) => provider.call('PATCH', `/plans/${plan.id}`, patch),
    dashboard: () => provider.get('/provider/dashboard'),
    async subscribe({ card = CARDS.approving, profile = {} } = {}) {
      const payer = await newPayer(profile)
      await payer.subscribe({ card })
      return payer
    },
    /** Every row of the database and every line of the log, as one text. */
    async everythingKept() {
      const { db } = server.context
      const tables = await db.introspection.getTables()
      const own = tables.filter(
        ({ schema }) => !schema?.startsWith('test_') || server.databaseUrl?.includes(schema),
      )
      const rows = own.map(({ name }) =>
        db
          .selectFrom(name as never)
          .selectAll()
          .execute(),
      )
      return JSON.stringify([await Promise.all(rows), logged])
    },
  }
}
