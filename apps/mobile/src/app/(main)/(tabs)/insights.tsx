export { InsightsScreen as default } from '@/pages/insights'
