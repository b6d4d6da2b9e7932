export { NewSharesPreview } from './ui/new-shares-preview'
