export * from './alert'
export * from './planning'
