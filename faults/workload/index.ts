import { DAY_MS, HOUR_MS } from '@dueday/dates'
import pMap from 'p-map'
import { OPENING, type Installation } from '../support/installation'
import type { Run } from '../support/scenario'
import { settle } from '../support/settle'
import { countRepeats } from './deliveries'
import { openHousehold } from './household'
import { openStudio } from './studio'
import { openWriters } from './writers'

const DAYS = { monday: 0, wednesday: 2 }

/** Weekly charges and reminders, whose right number follows from the calendar, and busy users. */
export async function startWorkload(
  site: Installation,
  { random, report }: Run,
  size: { payers: number; households: number },
) {
  const studio = await openStudio(site, size.payers)
  const households = await pMap(Array(size.households).keys(), (number) =>
    openHousehold(site, `household-${number}@faults.test`),
  )
  const writers = await openWriters(site, random)
  await settle(site)

  return {
    studio,
    writers,

    /** Charges fall due on Monday. By Wednesday their retries and the reminders have too. */
    moveTo(week: number, day: keyof typeof DAYS) {
      site.clock.set(OPENING + (7 * week + DAYS[day]) * DAY_MS + HOUR_MS)
    },

    /** Call it on a Wednesday. */
    async check(weeks: number) {
      await settle(site)
      const { charges, alerts } = await studio.check(weeks + 1)
      const reminders = await pMap(households, (check) => check(weeks), { concurrency: 2 })
      site.assertNoErrorLogged()
      const { mails, pushes } = site.outside
      report(
        `Each there once: ${writers.acknowledged()} acknowledged writes, ${charges} charges, ` +
          `${reminders.reduce((sum, count) => sum + count, alerts)} alerts`,
      )
      report(
        `Sent again under the same id: ${countRepeats(mails)} of ${mails.length} mails, ` +
          `${countRepeats(pushes)} of ${pushes.length} pushes`,
      )
    },
  }
}
