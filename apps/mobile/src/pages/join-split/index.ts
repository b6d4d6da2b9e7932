export { JoinSplitScreen } from './ui/join-split-screen'
