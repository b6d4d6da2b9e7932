import * as SecureStore from 'expo-secure-store'

const KEY = 'dueday.session'

export const readSecret = () => SecureStore.getItemAsync(KEY)
export const writeSecret = (value: string) => SecureStore.setItemAsync(KEY, value)
export const eraseSecret = () => SecureStore.deleteItemAsync(KEY)

/** A phone runs one copy of the app. */
export function watchSecret(_onChange: () => void): () => void {
  return () => {}
}
