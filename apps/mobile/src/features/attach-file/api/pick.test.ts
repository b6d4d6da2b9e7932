import { getDocumentAsync } from 'expo-document-picker'
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker'
import { takePhoto } from './pick'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}))
jest.mock('./local-file', () => ({ localFile: async () => ({ size: 1000 }) }))
jest.mock('expo-image-manipulator', () => {
  const saveAsync = async ({ format }: any) => ({ uri: `file:///redrawn.${format}` })
  const renderAsync = async () => ({ width: 800, height: 600, saveAsync })
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => ({ renderAsync }) } }
})

test('a denied camera falls back to files, and a HEIC chosen there becomes a JPEG', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as any)
  const heic = { uri: 'file:///a.heic', name: 'IMG_1.HEIC', mimeType: 'image/heic' }
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [heic] } as any)

  expect(await takePhoto()).toMatchObject({ name: 'IMG_1.jpg', uri: 'file:///redrawn.jpeg' })
  expect(launchCameraAsync).not.toHaveBeenCalled()
})
