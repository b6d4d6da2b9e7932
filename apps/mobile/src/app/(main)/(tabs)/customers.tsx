export { CustomersScreen as default } from '@/pages/customers'
