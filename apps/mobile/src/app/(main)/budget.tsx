export { BudgetScreen as default } from '@/pages/budget'
