export * from './splits/answers'
export * from './splits/requests'
export * from './splits/view'
