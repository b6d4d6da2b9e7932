import { useRecord, useRecords } from '@/shared/store'

export const useExpenses = () => useRecords('expense')

export const useExpense = (id: string | undefined) => useRecord('expense', id)
