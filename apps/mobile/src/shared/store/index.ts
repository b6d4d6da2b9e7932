export { openStore, closeStore, currentReplica } from './lifecycle'
export { queueEdit, syncNow, LocalError } from './commands'
export {
  personalDataOf,
  usePersonalData,
  useRecord,
  useRecords,
  useScreenData,
  useStore,
  useStoreStatus,
} from './hooks'
export { monthEntries, rememberedCommitments } from './derived'
export { remembered } from './remembered'
export { getStore, subscribeToStore } from './state'
