import type { Page } from '@playwright/test'
import type { Account } from './standin'

/** Adds a monthly bill through the API. */
export function addBill(owner: Account, fields: Record<string, unknown> = {}) {
  const rent = { name: 'Rent', amountMinor: 120_000, currency: 'USD', cycle: 'monthly' }
  return owner.call('POST', '/expenses', { ...rent, startDate: '2027-01-31', ...fields })
}

/** Opens the form from the tab bar and types into the fields with these testIDs. */
export async function fillNewBill(page: Page, typed: Record<string, string>) {
  await page.getByTestId('tab-add').click()
  for (const [field, text] of Object.entries(typed)) await page.getByTestId(field).fill(text)
}

export async function choose(page: Page, control: string, option: string) {
  await page.getByTestId(control).click()
  await page.getByTestId(`option-${option}`).click()
}

export const listRows = (page: Page) => page.getByTestId('expense-list').getByTestId(/^entry-/)
