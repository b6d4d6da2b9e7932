export { PastDueCards } from './ui/past-due-cards'
