import { i18nOptions } from '@dueday/i18n'
import { createInstance } from 'i18next'

export const LOCALE = 'en'

export const texts = createInstance()
// The texts are bundled, so they are ready when this returns.
void texts.init(i18nOptions)
