import { MAX_ATTACHMENT_BYTES } from '@dueday/api'
import { randomUUID } from 'expo-crypto'
import { getDocumentAsync } from 'expo-document-picker'
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'
import { t } from 'i18next'
import { showToast } from '@/shared/lib/toasts'
import { LocalError } from '@/shared/store'
import type { PickedFile } from '../model/picked-file'
import { localFile } from './local-file'
import { redraw } from './redraw'

type Asset = { uri: string; name: string; mimeType?: string }

function refuse(code: 'empty_file' | 'too_large' | 'unsupported_type'): never {
  throw new LocalError(code, t(`attachments:errors.${code}`))
}

async function prepare({ uri, name, mimeType }: Asset, kind: PickedFile['kind']) {
  if ((await localFile(uri)).size === 0) refuse('empty_file')
  const ready = mimeType?.startsWith('image/')
    ? await redraw(uri, name, mimeType).catch(() => refuse('unsupported_type'))
    : { uri, name }
  if ((await localFile(ready.uri)).size > MAX_ATTACHMENT_BYTES) refuse('too_large')
  return { id: randomUUID(), kind, ...ready }
}

/** Resolves to nothing if the user backs out. */
export async function chooseFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: ['image/*', 'application/pdf'], base64: false })
  return assets?.[0] && prepare(assets[0], 'file')
}

/** The system's picker hands over the chosen picture alone, so it needs no permission. */
export async function choosePhoto(): Promise<PickedFile | undefined> {
  const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? []
  if (!asset) return undefined
  const { uri, fileName, mimeType = 'image/jpeg' } = asset
  return prepare({ uri, name: fileName ?? t('attachments:photoName'), mimeType }, 'photo')
}

async function openCamera() {
  const { granted } = await requestCameraPermissionsAsync()
  return granted ? launchCameraAsync({ mediaTypes: 'images' }) : undefined
}

export async function takePhoto(): Promise<PickedFile | undefined> {
  const result = await openCamera().catch(() => undefined)
  if (!result) {
    showToast(t('attachments:cameraFallback'))
    return chooseFile()
  }
  const uri = result.assets?.[0]?.uri
  if (!uri) return undefined
  return prepare({ uri, name: t('attachments:photoName'), mimeType: 'image/jpeg' }, 'photo')
}
