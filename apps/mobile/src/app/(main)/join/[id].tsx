export { JoinSplitScreen as default } from '@/pages/join-split'
