import { seatsOf } from '@dueday/domain'
import { useQuery } from '@tanstack/react-query'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useUser } from '@/entities/session'
import { readInvitation } from '@/entities/split'
import { ApiError } from '@/shared/api'
import { useRecord } from '@/shared/store'
import { QueryState } from '@/shared/ui/query-state'
import { StackScreen } from '@/shared/ui/stack-screen'
import { AnswerButtons } from './answer-buttons'
import { InvitationCard } from './invitation-card'
import { NoInvitation } from './no-invitation'

function noneIfMissing(error: unknown) {
  if (error instanceof ApiError && [404, 422].includes(error.status)) return null
  throw error
}

export function JoinSplitScreen() {
  const { t } = useTranslation('splits')
  const { id, token } = useLocalSearchParams<{ id: string; token?: string }>()
  const user = useUser()
  const split = useRecord('split', id)
  const query = useQuery({
    queryKey: ['invitation', id, token, user.emailVerified, split?.version],
    queryFn: () => readInvitation(id, token).catch(noneIfMissing),
    placeholderData: (shown) => shown,
    gcTime: 0,
  })
  if (split && seatsOf(split, user.id).at(-1)?.state === 'accepted') {
    return <Redirect href={`/split/${id}`} />
  }

  return (
    <StackScreen
      testID="join-screen"
      title={t('join.title')}
      footer={query.data && <AnswerButtons id={id} token={token} invitation={query.data} />}
    >
      <QueryState query={query}>
        {(invitation) =>
          invitation ? (
            <InvitationCard invitation={invitation} />
          ) : (
            <NoInvitation hasLink={Boolean(token)} />
          )
        }
      </QueryState>
    </StackScreen>
  )
}
