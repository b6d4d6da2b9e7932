// Mid tones, so that one set carries a white icon and stands out on a card in both themes.
const shared = {
  white: '#ffffff',
  'category-media': '#db2777',
  'category-software': '#8b5cf6',
  'category-housing': '#ea580c',
  'category-utilities': '#b58900',
  'category-insurance': '#0d9488',
  'category-telecom': '#1d7fe0',
  'category-fitness': '#4d9a1f',
  'category-other': '#7c7a8c',
}

const light = {
  page: '#fbfbfb',
  card: '#ffffff',
  subtle: '#f3f1f8',
  ink: '#1b1927',
  muted: '#6e6b7c',
  primary: '#5b5ee8',
  'on-primary': '#ffffff',
  tint: '#e9e4fb',
  'on-tint': '#4547c9',
  border: '#e4dded',
  danger: '#dc2626',
  'danger-tint': '#fff5f5',
  warning: '#c2410c',
  'warning-tint': '#fff3ea',
  success: '#15803d',
  'success-tint': '#ecfaf0',
  scrim: '#16151c80',
  ...shared,
}

export type ColorToken = keyof typeof light
export type Palette = Record<ColorToken, string>

const dark: Palette = {
  page: '#16151c',
  card: '#211f2b',
  subtle: '#2f2d3b',
  ink: '#f4f2fa',
  muted: '#a5a3b2',
  primary: '#818cf8',
  'on-primary': '#16151c',
  tint: '#2c2a3e',
  'on-tint': '#a5b0fc',
  border: '#57526b',
  danger: '#f87171',
  'danger-tint': '#38222b',
  warning: '#f97316',
  'warning-tint': '#362622',
  success: '#22c55e',
  'success-tint': '#1c3029',
  scrim: '#000000a6',
  ...shared,
}

export const palettes = { light, dark }
