const OUTFIT = { 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' }

const fontDefinitions = Object.entries(OUTFIT).map(([weight, name]) => ({
  weight: Number(weight),
  path: require.resolve(`@expo-google-fonts/outfit/${weight}${name}/Outfit_${weight}${name}.ttf`),
}))

// One family with four weights on both systems, so that `font-semibold` picks a real face.
const fonts = {
  ios: { fonts: fontDefinitions.map(({ path }) => path) },
  android: { fonts: [{ fontFamily: 'Outfit', fontDefinitions }] },
}

/** Lets the links in the server's mail open the app. Both systems allow that for https alone. */
function claimLinks(config, { hostname }) {
  config.ios.associatedDomains = [`applinks:${hostname}`]
  config.android.intentFilters = [
    {
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host: hostname, pathPrefix: '/app/' }],
    },
  ]
}

/** iOS lets plain HTTP reach the local network, and another host only when it is named. */
function allowPlainHttp(config, { hostname }) {
  config.ios.infoPlist.NSAppTransportSecurity = {
    NSAllowsLocalNetworking: true,
    NSExceptionDomains: { [hostname]: { NSExceptionAllowsInsecureHTTPLoads: true } },
  }
}

function readServer(address) {
  if (!address) return undefined
  if (/^https?:\/\//.test(address) && URL.canParse(address)) return new URL(address)
  throw new Error(`EXPO_PUBLIC_API_URL must be an http or https address, not "${address}"`)
}

/** Adds to app.json what depends on installed paths or on the server's address. */
module.exports = ({ config }) => {
  const server = readServer(process.env.EXPO_PUBLIC_API_URL)
  if (server?.protocol === 'https:') claimLinks(config, server)
  if (server?.protocol === 'http:') allowPlainHttp(config, server)

  const android = {
    usesCleartextTraffic: server?.protocol === 'http:',
    // react-native-pdf and React Native each bring a copy of the C++ runtime.
    packagingOptions: { pickFirst: ['**/libc++_shared.so'] },
  }
  config.plugins.push(['expo-font', fonts], ['expo-build-properties', { android }])

  // Only the web build sets a base: Expo would also put it before a phone's asset paths.
  return { ...config, experiments: { baseUrl: process.env.DUEDAY_WEB_BASE } }
}
