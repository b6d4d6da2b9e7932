export * from './alerts'
export * from './budget'
