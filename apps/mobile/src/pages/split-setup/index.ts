export { SplitSetupScreen } from './ui/split-setup-screen'
