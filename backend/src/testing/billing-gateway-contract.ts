import { randomUUID } from 'node:crypto'
import { describe, expect, it, vi } from 'vitest'
import type { BillingGateway } from '../gateways/billing/billing-gateway'

interface Sandbox {
  gateway: BillingGateway
  /** Tokens, as the gateway's checkout page would give them. */
  cards: { approving: string; declining: string }
}

const PRICE = { amountMinor: 4000, currency: 'USD' }

/** What the backend relies on from any gateway. `open` gives a gateway that moves no real money. */
export function describeBillingGateway(name: string, open: () => Promise<Sandbox>): void {
  async function subscribed(card: keyof Sandbox['cards']) {
    const { gateway, cards } = await open()
    const plan = { id: randomUUID(), name: 'Contract', interval: 'monthly', ...PRICE } as const
    const planCode = await gateway.createPlan(plan)
    const payer = { id: randomUUID(), email: 'payer@standin.test' }
    const { cardAuthRef, externalSubCode } = await gateway.authoriseCard(planCode, {
      ...payer,
      cardToken: cards[card],
    })
    const subscriptionId = randomUUID()
    return {
      gateway,
      externalSubCode,
      request: () => ({ key: randomUUID(), subscriptionId, cardAuthRef, ...PRICE }),
      replaceCard: () =>
        gateway.authoriseCard(planCode, { ...payer, cardToken: cards.approving, externalSubCode }),
      /** A real gateway may answer `pending` for a while. */
      finalAnswer: (key: string) =>
        vi.waitUntil(async () => {
          const answer = await gateway.lookUp(key)
          return answer?.result !== 'pending' && answer
        }, 30_000),
    }
  }

  describe(`${name} keeps the BillingGateway contract`, () => {
    it('gives a web address for a checkout', async () => {
      const { gateway } = await open()
      expect(
        new URL(await gateway.checkoutUrl('https://dueday.test/checkout/secret')).protocol,
      ).toMatch(/^https?:$/)
    })

    it('charges each new key and names its settlement', async () => {
      const { gateway, request, finalAnswer } = await subscribed('approving')
      const requests = [request(), request()]
      for (const each of requests) await gateway.charge(each)
      const [first, second] = await Promise.all(requests.map(({ key }) => finalAnswer(key)))
      expect(first).toMatchObject({ result: 'success', settlementId: expect.any(String) })
      expect(second?.result).toBe('success')
      expect(second?.externalRef).not.toBe(first?.externalRef)
    })

    it('answers a decline with a reason, not with an error', async () => {
      const { gateway, request, finalAnswer } = await subscribed('declining')
      const charge = request()
      await gateway.charge(charge)
      expect(await finalAnswer(charge.key)).toMatchObject({
        result: 'failed',
        reason: expect.any(String),
      })
    })

    it('charges a key once, sent together or later', async () => {
      const { gateway, request } = await subscribed('approving')
      const charge = request()
      const answers = await Promise.all([gateway.charge(charge), gateway.charge(charge)])
      answers.push(await gateway.charge(charge))
      expect(new Set(answers.map(({ externalRef }) => externalRef)).size).toBe(1)
    })

    it('keeps a key’s decline after the card is replaced, and charges the new card', async () => {
      const { gateway, request, replaceCard, finalAnswer } = await subscribed('declining')
      const [old, fresh] = [request(), request()]
      await gateway.charge(old)
      const { cardAuthRef } = await replaceCard()
      await gateway.charge({ ...old, cardAuthRef })
      await gateway.charge({ ...fresh, cardAuthRef })
      expect((await finalAnswer(old.key))?.result).toBe('failed')
      expect((await finalAnswer(fresh.key))?.result).toBe('success')
    })

    it('knows nothing of a key that never arrived', async () => {
      const { gateway } = await open()
      expect(await gateway.lookUp(randomUUID())).toBeNull()
    })

    it('never charges a voided key, however late it arrives', async () => {
      const { gateway, request } = await subscribed('approving')
      const charge = request()
      expect(await gateway.voidCharge(charge)).toMatchObject({ result: 'failed', reason: 'voided' })
      expect((await gateway.charge(charge)).result).toBe('failed')
    })

    it('does not void a charge that it has made', async () => {
      const { gateway, request, finalAnswer } = await subscribed('approving')
      const charge = request()
      await gateway.charge(charge)
      const answer = await finalAnswer(charge.key)
      expect(await gateway.voidCharge(charge)).toEqual(answer)
    })

    it('charges nothing after a cancellation, which may be repeated', async () => {
      const { gateway, request, externalSubCode, finalAnswer } = await subscribed('approving')
      await gateway.cancel(externalSubCode)
      await gateway.cancel(externalSubCode)
      const charge = request()
      await gateway.charge(charge)
      expect((await finalAnswer(charge.key))?.result).toBe('failed')
    })
  })
}
