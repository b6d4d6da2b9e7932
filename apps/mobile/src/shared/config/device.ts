import { getCalendars, getLocales } from 'expo-localization'

// Chromium on a system with no language set reports `en-US@posix`, which Intl refuses.
const deviceLocale = getLocales()[0].languageTag.replace(/@.*/, '')

// Amounts are laid out in the digits 0 to 9, and Hermes on iOS ignores the request for them.
const hasLatinDigits = (1).toLocaleString(deviceLocale, { numberingSystem: 'latn' }) === '1'

/** Numbers and dates follow the device, though the words are English. */
export const LOCALE = hasLatinDigits ? deviceLocale : 'en'

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC'
