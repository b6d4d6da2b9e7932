import { setStringAsync } from 'expo-clipboard'
import { t } from 'i18next'
import { showToast } from './toasts'

export async function shareLink({ url }: { url: string; message: string }) {
  const copied = await setStringAsync(url)
  showToast(copied ? t('common:linkCopied') : url)
}
