import './web.css'
import './web-elements.css'

const OUTFIT_BY_WEIGHT = {
  400: require('@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf'),
  500: require('@expo-google-fonts/outfit/500Medium/Outfit_500Medium.ttf'),
  600: require('@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf'),
  700: require('@expo-google-fonts/outfit/700Bold/Outfit_700Bold.ttf'),
}
const ICONS = require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf')

function loadFont(family: string, url: string, descriptors: FontFaceDescriptors) {
  const face = new FontFace(family, `url("${url}")`, descriptors)
  document.fonts.add(face)
  face.load().catch(console.warn)
}

// expo-font makes a family of each file; one family with four weights lets `font-bold` work.
for (const [weight, url] of Object.entries(OUTFIT_BY_WEIGHT)) {
  loadFont('Outfit', url, { weight, display: 'swap' })
}
loadFont('Ionicons', ICONS, { display: 'block' })

// Browsers offer service workers only on HTTPS and on localhost.
if (!__DEV__) navigator.serviceWorker?.register('/app/service-worker.js').catch(console.warn)
