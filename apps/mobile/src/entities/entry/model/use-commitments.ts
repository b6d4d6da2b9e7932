import { commitmentsOf } from '@dueday/domain'
import { useMemo } from 'react'
import { useToday } from '@/shared/clock'
import { usePersonalData } from '@/shared/store'

/** Every bill, share and subscription of the user, as it stands today. */
export function useCommitments() {
  const data = usePersonalData()
  const today = useToday()
  return useMemo(() => commitmentsOf(data, today), [data, today])
}
