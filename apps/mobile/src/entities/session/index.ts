export { updateProfile } from './api/profile'
export { useSession, useUnsyncedCount, useUser } from './model/hooks'
export { restoreSession, signOut, startSession } from './model/session'
export { SessionProvider } from './ui/session-provider'
