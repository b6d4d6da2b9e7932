import { useQuery } from '@tanstack/react-query'
import { queryClient } from '@/shared/api'
import { askPermission, openSettings, readPermission } from '../api/permission'

const queryKey = ['reminder-permission']

async function request() {
  const status = await askPermission()
  queryClient.setQueryData(queryKey, status)
  return status
}

/** `status` is undefined for the moment it takes to read, and is read again on each return to the app. */
export function useReminderPermission() {
  const { data: status } = useQuery({ queryKey, queryFn: readPermission }, queryClient)
  return { status, request, openSettings }
}
