export { EditExpenseScreen, NewExpenseScreen } from './ui/expense-form-screens'
