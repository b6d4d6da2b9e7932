export { EditExpenseScreen, NewExpenseScreen } from './ui/expense-form-screens'
export { prepareExpenseForm } from './model/form-schema'
