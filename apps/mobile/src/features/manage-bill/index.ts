export { DeleteBillButton } from './ui/delete-bill-button'
export { StatusActions, StoppedNotice } from './ui/status-actions'
