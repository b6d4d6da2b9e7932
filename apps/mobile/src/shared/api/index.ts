export { ApiError, unwrap } from '@dueday/api/client'
export { api, authorize } from './client'
export { queryClient, setOnline, useOnline } from './query-client'
