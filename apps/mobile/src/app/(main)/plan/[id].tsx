export { PlanScreen as default } from '@/pages/plan-form'
