import { useRecord } from '@/shared/store'

export const useExpense = (id: string | undefined) => useRecord('expense', id)
