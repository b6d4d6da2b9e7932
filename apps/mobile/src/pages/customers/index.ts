export { CustomersScreen } from './ui/customers-screen'
