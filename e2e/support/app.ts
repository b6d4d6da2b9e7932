import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'
import type { Account } from './standin'

type Credentials = Pick<Account, 'email' | 'password'>

/** Fills in the sign-in screen that is showing, and waits until it has gone. */
export async function signIn(page: Page, { email, password }: Credentials) {
  await page.getByTestId('email').fill(email)
  await page.getByTestId('password').fill(password)
  await page.getByTestId('submit').click()
  await expect(page.getByTestId('sign-in-screen')).toHaveCount(0)
}

/** Opens a route of the app, such as `/expenses`, in a browser that is not yet signed in. */
export async function openApp(page: Page, account: Credentials, route = '/') {
  await page.goto(`/app${route}`)
  await signIn(page, account)
}

/** Fails on anything that axe rates serious or critical, by `rules` or else by all of its rules. */
export async function expectAccessible(page: Page, rules?: string[]) {
  // For speed, a page gets axe's source only once, and the legacy mode opens no second page.
  const axeSource = (await page.evaluate(() => 'axe' in globalThis)) ? ';' : undefined
  const axe = new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze()
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`))
  expect.soft(findings, `accessibility of ${page.url()}`).toEqual([])
}
