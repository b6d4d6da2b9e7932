export { SyncStatus } from './ui/sync-status'
