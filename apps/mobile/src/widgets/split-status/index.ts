export { SplitStatus } from './ui/split-status'
