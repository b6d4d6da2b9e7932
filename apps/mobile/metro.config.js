const { readFileSync } = require('node:fs')
const { join } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withUniwindConfig } = require('uniwind/metro')

const config = getDefaultConfig(__dirname)

// A module runs when it is first used, so the first screen does not wait for the others.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

// Every checkout on a machine shares Metro's cache. Its keys cover a file's path and text, but
// neither the compiler's version and set-up nor the settings that are written into the code.
config.cacheVersion = JSON.stringify([
  require('expo/package.json').version,
  readFileSync(join(__dirname, 'babel.config.js'), 'utf8'),
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
])

module.exports = withUniwindConfig(config, { cssEntryFile: './global.css' })
