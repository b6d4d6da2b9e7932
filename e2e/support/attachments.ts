import { readFileSync } from 'node:fs'
import type { Account } from './standin'

/** Attaches one of the app's own pictures without the app, and gives the attachment's id. */
export async function attachAsset(owner: Account, expenseId: string, asset: string, name: string) {
  const bytes = readFileSync(new URL(`../../apps/mobile/assets/${asset}`, import.meta.url))
  const form = new FormData()
  form.append('file', new Blob([bytes]), name)
  return (await owner.call('POST', `/attachments?expenseId=${expenseId}`, form)).id as string
}
