export { AttachmentScreen as default } from '@/pages/attachment'
