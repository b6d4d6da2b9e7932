export { updateProfile } from './api/profile'
export { useSession, useUnsyncedCount, useUser } from './model/hooks'
export { signOut, startSession } from './model/session'
export { SessionProvider } from './ui/session-provider'
