import { currentFields } from '@dueday/domain'
import { useLocalSearchParams } from 'expo-router'
import { MissingExpense } from '@/entities/entry'
import { useExpense } from '@/entities/expense'
import { useToday } from '@/shared/clock'
import { ExpenseForm } from './expense-form'

export function NewExpenseScreen() {
  return <ExpenseForm />
}

export function EditExpenseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const expense = useExpense(id)
  const today = useToday()
  if (!expense) return <MissingExpense />
  return <ExpenseForm key={id} opened={{ id, fields: currentFields(expense, today) }} />
}
