export { setShare } from './model/set-share'
export { ShareRows } from './ui/share-rows'
