// `precompress.mjs FOLDER` puts a Brotli and a gzip copy beside each file, for the server to send.
import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'

const COMPRESSIBLE = /\.(?:js|css|ttf|ico)$/

// The highest quality would add most of a minute to every build.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }

async function compress(file) {
  const bytes = await readFile(file)
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI))
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes))
}

const folder = process.argv[2]
const paths = (await readdir(folder, { recursive: true })).filter((path) => COMPRESSIBLE.test(path))
await Promise.all(paths.map((path) => compress(join(folder, path))))
