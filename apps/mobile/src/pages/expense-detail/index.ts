export { ExpenseDetailScreen } from './ui/expense-detail-screen'
