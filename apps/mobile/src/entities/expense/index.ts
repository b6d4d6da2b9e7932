export { createExpense, deleteExpense, editExpense, markDueDates } from './api/expense-repository'
export { useExpense } from './model/hooks'
