export { saveBudget } from './api/save-budget'
export { useBudget, useSpending } from './model/hooks'
