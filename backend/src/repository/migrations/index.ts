import type { Migration } from 'kysely'
import * as accounts from './001-accounts'
import * as expenses from './002-expenses'
import * as alerts from './003-alerts'
import * as splits from './004-splits'
import * as billing from './005-billing'
import * as budgets from './006-budgets'
import * as attachments from './007-attachments'
import * as deletion from './008-deletion'
import * as largeProviders from './009-large-providers'

// A released migration is never edited: add the next one.
export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-expenses': expenses,
  '003-alerts': alerts,
  '004-splits': splits,
  '005-billing': billing,
  '006-budgets': budgets,
  '007-attachments': attachments,
  '008-deletion': deletion,
  '009-large-providers': largeProviders,
}
