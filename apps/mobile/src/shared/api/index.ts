export { ApiError, unwrap } from '@dueday/api/client'
export { API_URL } from './api-url'
export { api, authHeaders, authorize } from './client'
export { queryClient, setOnline, useOnline } from './query-client'
