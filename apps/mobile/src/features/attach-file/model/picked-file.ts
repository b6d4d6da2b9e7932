import type { Attachment } from '@dueday/api'

/** A file on this device, ready to upload. */
export type PickedFile = Pick<Attachment, 'id' | 'name' | 'kind'> & { uri: string }
