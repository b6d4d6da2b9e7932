export * from '../entries'
export * from './home'
export * from './personal-data'
