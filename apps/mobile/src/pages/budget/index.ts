export { BudgetScreen } from './ui/budget-screen'
