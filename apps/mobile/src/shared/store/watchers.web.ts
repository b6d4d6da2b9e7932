import { accountPrefix, EDIT_PREFIX } from '@dueday/sync'

// In Chromium, NetInfo listens to `navigator.connection` alone and misses these two events.
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const listening = new AbortController()
  window.addEventListener('online', () => onChange(true), { signal: listening.signal })
  window.addEventListener('offline', () => onChange(false), { signal: listening.signal })
  return () => listening.abort()
}

export function watchOtherTabs(userId: string, onEdit: () => void): () => void {
  function handleStorage({ key }: StorageEvent) {
    if (key?.startsWith(accountPrefix(userId) + EDIT_PREFIX)) onEdit()
  }
  window.addEventListener('storage', handleStorage)
  return () => window.removeEventListener('storage', handleStorage)
}
