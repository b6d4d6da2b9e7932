export { ExpensesScreen } from './ui/expenses-screen'
