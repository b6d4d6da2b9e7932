export { AttachmentScreen } from './ui/attachment-screen'
