export { CustomerScreen as default } from '@/pages/customer-detail'
