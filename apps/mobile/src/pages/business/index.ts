export { BusinessScreen } from './ui/business-screen'
