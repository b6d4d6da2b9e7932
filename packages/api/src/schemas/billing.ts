export * from './billing/dashboard'
export * from './billing/plans'
export * from './billing/subscriptions'
