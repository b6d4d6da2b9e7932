import type { NewProfile } from '@dueday/api'
import { isTimeZone } from '@dueday/dates'
import { isCurrency } from '@dueday/money'
import { getLocales } from 'expo-localization'
import { deviceTimeZone } from '@/shared/config/device'
import { currencyOfRegion } from './currency-of-region'

/** What a new account takes from the device. The server has defaults for whatever is missing. */
export function deviceProfile(): NewProfile {
  const { currencyCode, regionCode } = getLocales()[0]
  const currency = currencyCode ?? currencyOfRegion(regionCode)
  const timeZone = deviceTimeZone()
  return {
    defaultCurrency: currency && isCurrency(currency) ? currency : undefined,
    timeZone: isTimeZone(timeZone) ? timeZone : undefined,
  }
}
