export { NewExpenseScreen as default } from '@/pages/expense-form'
