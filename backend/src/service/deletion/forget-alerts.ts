import type { Alert } from '@dueday/domain'
import { deleteAlerts, findAlertsAbout, findAlertsIn } from '../../repository/deletion'
import type { Work } from '../work'

/** Takes the alerts about these records that name a deleted user out of other people's inboxes. */
export async function forgetAlerts(
  work: Work,
  refIds: readonly string[],
  namesUser: (params: Alert['params'], refId: string) => boolean = () => true,
): Promise<void> {
  if (refIds.length === 0) return
  const alerts = (await findAlertsAbout(work.db, refIds)).filter(({ params, refId }) =>
    namesUser(JSON.parse(params), refId),
  )
  await deleteAlerts(
    work.db,
    alerts.map(({ id }) => id),
  )
  for (const { userId, id } of alerts) work.changed(userId, 'notification', id)
}

/** Takes the alerts about these records that name a deleted user out of these users' inboxes. */
export async function forgetAlertsIn(
  work: Work,
  userIds: readonly string[],
  refIds: readonly string[],
  namesUser: (params: Alert['params'], refId: string) => boolean = () => true,
): Promise<void> {
  if (userIds.length === 0 || refIds.length === 0) return
  const alerts = (await findAlertsIn(work.db, userIds, refIds)).filter(({ params, refId }) =>
    namesUser(JSON.parse(params), refId),
  )
  await deleteAlerts(
    work.db,
    alerts.map(({ id }) => id),
  )
  for (const { userId, id } of alerts) work.changed(userId, 'notification', id)
}
