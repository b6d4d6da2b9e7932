export { isLedger, type Ledger } from './ledger'
export { reviewReminders } from './review'
