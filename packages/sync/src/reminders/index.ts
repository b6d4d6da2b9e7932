export { ledgerSchema, type Ledger } from './ledger'
export { reviewReminders, type ScheduledReminder } from './review'
