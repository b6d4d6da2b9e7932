export { createExpense, deleteExpense, editExpense, markDueDates } from './api/expense-repository'
export { useExpense, useExpenses } from './model/hooks'
