import { createApiClient, type ApiError } from '@dueday/api/client'
import { API_URL } from './api-url'

type Authorization = { token: string; onRefused: (error: ApiError) => void }

let current: Authorization | undefined

/** Sets the token that calls carry, and what to do when the server answers 401 to it. */
export function authorize(authorization: Authorization | undefined) {
  current = authorization
}

export const api = createApiClient({
  baseUrl: API_URL,
  token: () => current?.token,
  onUnauthorized(error, token) {
    // A late answer to an earlier session must not end this one.
    if (token === current?.token) current.onRefused(error)
  },
})
