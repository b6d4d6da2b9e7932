export { PlansScreen as default } from '@/pages/plans'
