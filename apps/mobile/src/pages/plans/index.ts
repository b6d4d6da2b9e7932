export { PlansScreen } from './ui/plans-screen'
