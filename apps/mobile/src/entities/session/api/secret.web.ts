// A browser has no keychain.
const KEY = 'dueday.session'

export const readSecret = async () => localStorage.getItem(KEY)
export const writeSecret = async (value: string) => localStorage.setItem(KEY, value)
export const eraseSecret = async () => localStorage.removeItem(KEY)

/** Calls back when another tab signs in or out. */
export function watchSecret(onChange: () => void): () => void {
  function handleStorage({ key }: StorageEvent) {
    if (key === KEY || key === null) onChange()
  }
  window.addEventListener('storage', handleStorage)
  return () => window.removeEventListener('storage', handleStorage)
}
