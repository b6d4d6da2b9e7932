export { ExpenseDetailScreen as default } from '@/pages/expense-detail'
