export { NewPlanScreen as default } from '@/pages/plan-form'
