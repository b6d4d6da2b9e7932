export { requestCode, type SentCode } from './api/codes'
export { CodeForm } from './ui/code-form'
export { VerifyEmailOffer } from './ui/verify-email-offer'
export { VerifyEmailSheet } from './ui/verify-email-sheet'
