export { SplitDetailScreen as default } from '@/pages/split-detail'
