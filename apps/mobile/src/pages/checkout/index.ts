export { CheckoutScreen } from './ui/checkout-screen'
