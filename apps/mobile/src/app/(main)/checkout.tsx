export { CheckoutScreen as default } from '@/pages/checkout'
