import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test'
import { standinClient, type Standin } from './standin'
import { startStandin, type StandinProcess } from './standin-process'

export { expect }
export { expectAccessible, openApp, signIn } from './app'
export { newEmail, type Account, type Standin } from './standin'

type Fixtures = {
  /** Where the stand-in's clock stands when the test begins. Set it with `test.use`. */
  now: string
  standin: Standin
  /** A page in a browser of its own: another person, or a second phone. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>
  crashWatch: void
}

/** `now` is forgotten once a test has moved the clock or forced faults. */
type Running = { process?: StandinProcess; now?: string }

export const test = base.extend<Fixtures, { running: Running }>({
  now: ['2027-01-15T08:00:00Z', { option: true }],

  running: [
    // oxlint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const running: Running = {}
      await provide(running)
      await running.process?.stop()
    },
    { scope: 'worker' },
  ],

  // A worker's tests share one stand-in for as long as none could notice another.
  standin: async ({ running, now }, provide) => {
    if (!running.process || running.now !== now) {
      await running.process?.stop()
      running.process = await startStandin(now)
      running.now = now
    }
    await provide(standinClient(running.process.url, () => delete running.now))
  },

  baseURL: ({ standin }, provide) => provide(standin.url),

  newDevice: async ({ browser }, provide) => {
    const pages: Page[] = []
    await provide(async (options) => {
      const page = await (await browser.newContext(options)).newPage()
      pages.push(page)
      return page
    })
    await Promise.all(pages.map((page) => page.context().close()))
  },

  crashWatch: [
    async ({ context }, provide) => {
      const uncaught: string[] = []
      context.on('weberror', (event) => uncaught.push(String(event.error().stack)))
      await provide()
      expect(uncaught, 'uncaught errors in the page').toEqual([])
    },
    { auto: true },
  ],
})
