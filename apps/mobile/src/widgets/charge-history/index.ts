export { ChargeHistory } from './ui/charge-history'
