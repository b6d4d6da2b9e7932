import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

const MAX_SIDE = 2400
const QUALITY = 0.7

/** Drawing a picture anew turns it upright and leaves its location data behind. */
export async function redraw(uri: string, name: string, mimeType: string) {
  const context = ImageManipulator.manipulate(uri)
  let image = await context.renderAsync()
  if (Math.max(image.width, image.height) > MAX_SIDE) {
    const size = image.width > image.height ? { width: MAX_SIDE } : { height: MAX_SIDE }
    image = await context.resize(size).renderAsync()
  }
  // JPEG would paint a PNG's transparent parts black.
  if (mimeType === 'image/png') {
    return { name, uri: (await image.saveAsync({ format: SaveFormat.PNG })).uri }
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })
  return { name: `${name.replace(/\.\w{3,4}$/, '')}.jpg`, uri: saved.uri }
}
