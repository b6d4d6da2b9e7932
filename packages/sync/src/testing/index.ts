export * from './memory-storage'
export * from './samples'
