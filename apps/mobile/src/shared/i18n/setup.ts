import { i18nOptions } from '@dueday/i18n'
import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'

void i18next.use(initReactI18next).init(i18nOptions)
