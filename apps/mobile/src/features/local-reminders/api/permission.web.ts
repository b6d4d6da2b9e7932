import type { PermissionStatus } from '../model/types'

// A page cannot ring while it is closed, so in a browser the inbox is the reminder.
export const readPermission = async (): Promise<PermissionStatus> => 'unavailable'
export const askPermission = () => readPermission()
export const openSettings = async () => {}
