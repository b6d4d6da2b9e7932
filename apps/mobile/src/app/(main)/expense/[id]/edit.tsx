export { EditExpenseScreen as default } from '@/pages/expense-form'
