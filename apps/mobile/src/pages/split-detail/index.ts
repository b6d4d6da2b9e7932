export { SplitDetailScreen } from './ui/split-detail-screen'
