export { ExpensesScreen as default } from '@/pages/expenses'
