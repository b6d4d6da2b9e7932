export { SplitsSummary } from './ui/splits-summary'
