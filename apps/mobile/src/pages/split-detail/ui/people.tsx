import { billPrice, OWNER_SEAT, personName } from '@dueday/domain'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar, BalanceValue, nameFor } from '@/entities/split'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { Card } from '@/shared/ui/card'
import { Row } from '@/shared/ui/row'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { membersOf, type Member, type Viewing } from '../model/people'
import { MemberSheet } from './member-sheet'

export function People({ split, userId, balances, today }: Viewing) {
  const { t } = useTranslation('splits')
  const [chosenSeat, setChosenSeat] = useState<number>()
  const isOwner = split.ownerId === userId
  // A former member no longer knows the arrangement, and so not the owner's share of it.
  const members = membersOf(split, balances).filter(({ seat }, _, all) =>
    seat.id === OWNER_SEAT
      ? all.some((one) => one.seat.userId === userId && one.shareMinor !== null)
      : true,
  )
  const chosen = members.find(({ seat }) => seat.id === chosenSeat)
  if (members.length === 0) return null

  const hasActions = ({ seat, shareMinor, balance }: Member) =>
    isOwner
      ? seat.id !== OWNER_SEAT && (shareMinor !== null || balance)
      : seat.userId === userId && balance

  function standingText({ seat: { state }, shareMinor }: Member) {
    const share =
      shareMinor !== null &&
      t('detail.share', { amount: money.format(shareMinor, billPrice(split.bill).currency) })
    return [state !== 'accepted' && t(`detail.state.${state}`), share].filter(Boolean).join(' · ')
  }

  return (
    <Section title={t('detail.people')}>
      <Card rows>
        {members.map((member) => {
          const { seat, balance } = member
          return (
            <Row
              key={seat.id}
              testID={`person-${seat.email}`}
              leading={<Avatar name={personName(seat)} outlined={seat.state !== 'accepted'} />}
              title={nameFor(seat, userId)}
              subtitle={
                <>
                  <Text variant="muted">{standingText(member)}</Text>
                  {balance?.lateSince && (
                    <Text className="text-sm text-danger">
                      {t('detail.lateSince', { date: dates.format(balance.lateSince, 'short') })}
                    </Text>
                  )}
                </>
              }
              value={
                balance && (
                  <BalanceValue
                    amounts={balance.amounts}
                    positive={t('detail.owes')}
                    negative={t('detail.credit')}
                  />
                )
              }
              chevron={Boolean(hasActions(member))}
              onPress={hasActions(member) ? () => setChosenSeat(seat.id) : undefined}
            />
          )
        })}
      </Card>
      {chosen && (
        <MemberSheet
          {...{ split, isOwner, today }}
          member={chosen}
          onClose={() => setChosenSeat(undefined)}
        />
      )}
    </Section>
  )
}
