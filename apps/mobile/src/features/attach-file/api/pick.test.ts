import { getDocumentAsync } from 'expo-document-picker'
import * as camera from 'expo-image-picker'
import { chooseFile, choosePhoto, takePhoto } from './pick'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}))
jest.mock('./local-file', () => ({ localFile: async () => ({ size: 1000 }) }))
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: (uri) => mockContext(uri) },
}))

const inMemory = new Set()

function held(object) {
  inMemory.add(object)
  return Object.assign(object, { release: () => inMemory.delete(object) })
}

/** A picture's size is in its address, as in `file:///3000x4000.heic`. */
function mockContext(uri) {
  let [width, height] = uri.match(/\d+/g)?.map(Number) ?? []
  return held({
    resize(to) {
      const factor = to.width ? to.width / width : to.height / height
      ;[width, height] = [width * factor, height * factor]
    },
    async renderAsync() {
      if (!width) throw new Error('Loading bitmap failed')
      const saveAsync = async ({ format }) => ({ uri: `file:///${width}x${height}.${format}` })
      return held({ width, height, saveAsync })
    },
  })
}

const inFiles = (asset) => getDocumentAsync.mockResolvedValue({ assets: [asset] })
const HEIC = { uri: 'file:///3000x4000.heic', name: 'IMG_1.HEIC', mimeType: 'image/heic' }

afterEach(() => expect(inMemory.size).toBe(0))

test('a denied camera falls back to files, and a HEIC chosen there becomes a small JPEG', async () => {
  camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
  inFiles(HEIC)

  expect(await takePhoto()).toMatchObject({ name: 'IMG_1.jpg', uri: 'file:///1800x2400.jpeg' })
  expect(camera.launchCameraAsync).not.toHaveBeenCalled()
})

test('a phone without a camera falls back to files, but backing out of the camera does not', async () => {
  camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
  inFiles(HEIC)

  camera.launchCameraAsync.mockRejectedValue(new Error('No activity to handle the intent'))
  expect(await takePhoto()).toMatchObject({ kind: 'file' })
  camera.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null })
  expect(await takePhoto()).toBeUndefined()
})

test.each([
  [{ fileName: 'IMG_2.PNG', mimeType: 'image/png' }, 'IMG_2.PNG', 'file:///2400x600.png'],
  [{ fileName: null }, 'Photo.jpg', 'file:///2400x600.jpeg'],
])('a picture from the library, %o', async (asset, name, uri) => {
  const assets = [{ uri: 'file:///4800x1200', ...asset }]
  camera.launchImageLibraryAsync.mockResolvedValue({ assets })
  expect(await choosePhoto()).toMatchObject({ kind: 'photo', name, uri })
})

test('a picture that the system cannot decode is refused by name', async () => {
  inFiles({ uri: 'file:///logo.svg', name: 'logo.svg', mimeType: 'image/svg+xml' })
  await expect(chooseFile()).rejects.toThrow('isn’t a JPEG, PNG or PDF')
})
