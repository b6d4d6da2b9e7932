export * from './describe-alert'
export * from './options'
