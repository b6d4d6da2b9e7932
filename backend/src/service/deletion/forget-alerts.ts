import type { Alert } from '@dueday/domain'
import { deleteAlerts, findAlertsIn } from '../../repository/deletion'
import type { Work } from '../work'

/** Takes alerts out of their inboxes, on the phones too. */
export async function removeAlerts(work: Work, alerts: { id: string; userId: string }[]) {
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
  const alerts = await findAlertsIn(work.db, userIds, refIds)
  await removeAlerts(
    work,
    alerts.filter(({ params, refId }) => namesUser(JSON.parse(params), refId)),
  )
}
