import { getCalendars, getLocales } from 'expo-localization'

/** Numbers and dates follow the device, though the words are English. */
export const LOCALE = getLocales()[0].languageTag

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC'
