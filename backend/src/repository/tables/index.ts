// Instants are epoch milliseconds, flags are 0 or 1, and JSON is text, on both databases.
import type { AccountTables } from './accounts'
import type { AlertTables } from './alerts'
import type { AttachmentTables } from './attachments'
import type { BillingTables } from './billing'
import type { BudgetTables } from './budgets'
import type { ExpenseTables } from './expenses'
import type { SplitTables } from './splits'

export interface Tables
  extends
    AccountTables,
    AlertTables,
    AttachmentTables,
    BillingTables,
    BudgetTables,
    ExpenseTables,
    SplitTables {}
