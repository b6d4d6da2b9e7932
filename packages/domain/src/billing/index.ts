export * from './payer-view'
export * from './subscription'
