import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

const MAX_SIDE = 2400
const QUALITY = 0.7

/** Drawing a picture anew turns it upright and leaves its location data behind. */
export async function redraw(uri: string, name: string, mimeType: string) {
  // JPEG would paint a PNG's transparent parts black.
  const isPng = mimeType === 'image/png'
  const context = ImageManipulator.manipulate(uri)
  const held: { release(): void }[] = [context]

  async function render() {
    const image = await context.renderAsync()
    held.push(image)
    return image
  }

  try {
    let image = await render()
    if (Math.max(image.width, image.height) > MAX_SIDE) {
      context.resize(image.width > image.height ? { width: MAX_SIDE } : { height: MAX_SIDE })
      image = await render()
    }
    const format = isPng ? SaveFormat.PNG : SaveFormat.JPEG
    const saved = await image.saveAsync({ format, compress: QUALITY })
    return { uri: saved.uri, name: isPng ? name : `${name.replace(/\.\w{3,4}$/, '')}.jpg` }
  } finally {
    // A 48-megapixel photo takes 190 MB, which would wait for the garbage collector.
    for (const each of held) each.release()
  }
}
