export type { BillingGateway } from './billing-gateway'
export { createLocalBillingGateway } from './local-gateway'
