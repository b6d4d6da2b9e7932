export { CancelButton } from './ui/cancel-button'
