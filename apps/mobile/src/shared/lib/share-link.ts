import { Platform, Share } from 'react-native'

/** Opens the system's share sheet. Android has no field for a link, so it ends the message. */
export async function shareLink({ url, message }: { url: string; message: string }) {
  await Share.share(Platform.OS === 'ios' ? { url, message } : { message: `${message} ${url}` })
}
