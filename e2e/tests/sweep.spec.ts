import { readdirSync } from 'node:fs'
import { fillDemo, historyStart } from '../../backend/src/standin/demo/fill'
import { expect, expectAccessible, openApp, test } from '../support/fixtures'
import { findLayoutFaults, scaleText } from '../support/sweep/layout'
import { lengthenNames, prepareRecords } from '../support/sweep/records'
import { SCREENS } from '../support/sweep/screens'
import { visit } from '../support/sweep/visit'

const NOW = '2027-01-15T08:00:00Z'
const SMALL_PHONE = { width: 320, height: 568 }

test('every route is swept', () => {
  const routes = readdirSync(new URL('../../apps/mobile/src/app', import.meta.url), {
    recursive: true,
  })
    .map((file) =>
      String(file)
        .replaceAll('\\', '/')
        .replace(/\(\w+\)\//g, ''),
    )
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  expect(Object.keys(SCREENS).sort()).toEqual(routes.map((file) => file.slice(0, -4)).sort())
})

test.describe('on a small phone, with the demo’s accounts and names of 60 characters', () => {
  test.use({ now: new Date(historyStart(Date.parse(NOW))).toISOString() })
  test.describe.configure({ timeout: 900_000 })

  /** Calls `inspect` on every screen and sheet, as each role that it is listed for. */
  async function sweep({ standin, newDevice }, textScale, inspect) {
    await fillDemo(standin.url, Date.parse(NOW), 'UTC')
    // This tells the fixture that the next test needs a stand-in of its own.
    await standin.moveClock(NOW)
    const records = await prepareRecords(standin)
    await lengthenNames(standin, records)

    const visits = Object.values(SCREENS).flat()
    for (const role of new Set(visits.map(([who]) => who))) {
      const page = await newDevice({ viewport: SMALL_PHONE })
      page.on('pageerror', (error) => expect.soft(error.stack, page.url()).toBeUndefined())
      await scaleText(page, textScale)
      if (role !== 'visitor') await openApp(page, records.accounts[role])
      for (const one of visits.filter(([who]) => who === role)) {
        await visit(page, records.ids, one, async (name) => {
          expect.soft(await findLayoutFaults(page), `${role} at ${name}`).toEqual([])
          await inspect?.(page)
        })
      }
      await page.close()
    }
  }

  test('text fits, and axe finds nothing serious in either theme', ({ standin, newDevice }) =>
    sweep({ standin, newDevice }, 1, async (page) => {
      await page.emulateMedia({ colorScheme: 'dark' })
      await expect(page.locator('html')).toHaveClass('dark')
      await expectAccessible(page, ['color-contrast'])
      await page.emulateMedia({ colorScheme: 'light' })
      await expect(page.locator('html')).toHaveClass('light')
      await expectAccessible(page)
    }))

  test('text fits at twice its size', ({ standin, newDevice }) => sweep({ standin, newDevice }, 2))
})

test('the sweep notices text that does not fit', async ({ page }) => {
  await page.setContent(`
    <p style="width: 40px">Overflowing</p>
    <p style="width: 40px; overflow: hidden; text-overflow: ellipsis">Shortened</p>
    <p style="width: 40px; overflow-wrap: anywhere">$1,950.00</p>
    <p style="width: 400px">Fitting</p>`)
  expect(await findLayoutFaults(page)).toEqual([
    '"Overflowing" overflows',
    '"Shortened" is cut off',
    '"$1,950.00" is broken across lines',
  ])
})
