export * from './monthly-costs'
export * from './spending-by-month'
