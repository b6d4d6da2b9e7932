import { t } from 'i18next'

/** The server's and the client's errors carry a sentence for the user; others do not. */
export function errorMessage(error: unknown): string {
  return error instanceof Error && 'status' in error ? error.message : t('common:unexpectedError')
}
