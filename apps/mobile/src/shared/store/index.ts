export { openStore, closeStore, currentReplica } from './lifecycle'
export { queueEdit, syncNow, LocalError } from './commands'
export {
  personalDataOf,
  usePersonalData,
  useRecord,
  useRecords,
  useStore,
  useStoreStatus,
} from './hooks'
export { getStore, subscribeToStore } from './state'
