export { BudgetBar } from './ui/budget-bar'
