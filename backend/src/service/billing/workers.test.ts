import { expect, it, onTestFinished, vi } from 'vitest'
import { createContext } from '../../create-context'
import { collectionJob } from '../../jobs/collection'
import { runUntilIdle } from '../../jobs/job'
import { openPostgres } from '../../repository/database/postgres'
import { onPostgres } from '../../testing/database'
import { day, openStudio } from '../../testing/studio'
import { seedSubscribers } from '../../testing/subscribers'

const SUBSCRIBERS = 1200

it.runIf(onPostgres)(
  'two workers with the same due work charge each subscription once',
  async () => {
    const studio = await openStudio()
    const { context, clock, databaseUrl } = studio.server
    await seedSubscribers(context, studio.plan.id, SUBSCRIBERS)

    const workers = [1, 2].map(() => {
      const database = openPostgres(databaseUrl)
      onTestFinished(() => database.db.destroy())
      return createContext(database, { clock })
    })
    const charges = workers.map(({ billing }) => vi.spyOn(billing, 'charge'))
    await Promise.all(workers.map((worker) => runUntilIdle(worker, [collectionJob])))

    const charged = charges.flatMap(({ mock }) =>
      mock.calls.map(([{ subscriptionId }]) => subscriptionId),
    )
    expect([charged.length, new Set(charged).size]).toEqual([SUBSCRIBERS, SUBSCRIBERS])
    expect(await studio.dashboard()).toMatchObject({
      activeCustomers: SUBSCRIBERS,
      collectedThisMonthMinor: SUBSCRIBERS * 4000,
    })
  },
)

it('starts no attempt behind a cancellation that races the job', async () => {
  const studio = await openStudio({ interval: 'weekly' })
  const payers = await Promise.all(Array.from({ length: 12 }, () => studio.subscribe()))
  async function cancel(payer) {
    await payer.cancel()
    return (await payer.subscription()).attempts.length
  }
  const early = payers.slice(0, 6).map(cancel)
  const moved = studio.moveTo(day(7))
  const attemptsThen = await Promise.all([...early, ...payers.slice(6).map(cancel)])
  await moved
  await studio.moveTo(day(20))
  const ledgers = await Promise.all(payers.map((payer) => payer.ledger()))
  expect(ledgers.map(({ length }) => length)).toEqual(attemptsThen)
  expect(await studio.dashboard()).toMatchObject({ activeCustomers: 0, mrrMinor: 0 })
})
