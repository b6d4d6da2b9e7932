export { NewPlanScreen } from './ui/new-plan-screen'
export { PlanScreen } from './ui/plan-screen'
