export { CustomerScreen } from './ui/customer-screen'
