export { DeletionNotice } from './ui/deletion-notice'
