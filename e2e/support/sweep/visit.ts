import { expect, type Page } from '@playwright/test'
import type { Records } from './records'
import { NOWHERE, type Visit } from './screens'

async function settle(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible()
  // A paged list keeps a spinner at its far end.
  const spinner = page.getByTestId('loading').filter({ visible: true }).first()
  await expect(spinner).not.toBeInViewport()
  await expect(page.getByTestId(/^(crash-screen|error-state)$/), page.url()).toHaveCount(0)
  await page.evaluate(() => document.fonts.ready)
  await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))))
}

/** Opens a screen and then each of its scenes, and calls `inspect` on every one. */
export async function visit(
  page: Page,
  ids: Records['ids'],
  [, path, ...scenes]: Visit,
  inspect: (name: string) => Promise<void>,
) {
  await page.goto(`/app${path.replace(/:(\w+)/g, (_, name: keyof typeof ids) => ids[name])}`)
  await settle(page)
  await expect(page.getByTestId('not-found-screen')).toHaveCount(path === NOWHERE ? 1 : 0)
  await inspect(path)

  for (const scene of scenes) {
    for (const [testId = '', typed] of scene.split(' ').map((step) => step.split('='))) {
      const target = page.getByTestId(testId.endsWith('-') ? new RegExp(`^${testId}`) : testId)
      await (typed ? target.fill(typed) : target.first().click())
    }
    await settle(page)
    await inspect(`${path} ${scene}`)
    const close = page.getByTestId('sheet-close')
    if (await close.isVisible()) await close.click()
  }
}
