export function SyncStatus() {
  return null
}
