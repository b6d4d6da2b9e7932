import './web.css'

const OUTFIT_BY_WEIGHT = {
  400: require('@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf'),
  500: require('@expo-google-fonts/outfit/500Medium/Outfit_500Medium.ttf'),
  600: require('@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf'),
  700: require('@expo-google-fonts/outfit/700Bold/Outfit_700Bold.ttf'),
}

// expo-font makes a family of each file; one family with four weights lets `font-bold` work.
for (const [weight, url] of Object.entries(OUTFIT_BY_WEIGHT)) {
  const face = new FontFace('Outfit', `url("${url}")`, { weight, display: 'swap' })
  document.fonts.add(face)
  face.load().catch(console.warn)
}

// Browsers offer service workers only on HTTPS and on localhost.
if (!__DEV__) navigator.serviceWorker?.register('/app/service-worker.js').catch(console.warn)
