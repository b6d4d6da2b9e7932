export { SplitSetupScreen as default } from '@/pages/split-setup'
