import {
  isFormer,
  isSeated,
  OWNER_SEAT,
  personName,
  type Line,
  type Period,
  type Person,
  type SplitView,
} from '@dueday/domain'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useUser } from '@/entities/session'
import { Avatar, lineStatus, nameFor, useSplitToday } from '@/entities/split'
import { useOnline } from '@/shared/api'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { useAction } from '@/shared/lib/use-action'
import { IconButton } from '@/shared/ui/icon-button'
import { Box } from '@/shared/ui/primitives'
import { Row } from '@/shared/ui/row'
import { Spinner } from '@/shared/ui/spinner'
import { Text } from '@/shared/ui/text'
import { TONES } from '@/shared/ui/tones'
import { setShare } from '../model/set-share'
import { ShareSheet } from './share-sheet'

type Props = { split: SplitView; period: Period; line: Line; person: Person }

export function ShareRow({ split, period, line, person }: Props) {
  const { t } = useTranslation('splits')
  const user = useUser()
  const online = useOnline()
  const [open, setOpen] = useState(false)
  const { label, tone } = lineStatus(line, period, useSplitToday(split))
  const name = nameFor(person, user.id)
  const isOwner = split.ownerId === user.id
  const isOpen = line.owedMinor > 0
  const untouched = line.paidAt === null && line.waivedMinor === 0
  const mayChange =
    line.seat !== OWNER_SEAT &&
    split.status !== 'deleted' &&
    (isSeated(person) || isFormer(person)) &&
    (isOwner ? isOpen || !untouched : person.userId === user.id && (isOpen || line.paidAt !== null))
  const email = isOwner ? person.email : undefined
  const share = { splitId: split.id, date: period.date, email, untouched }
  const toggle = useAction(() => setShare(share, isOpen ? 'paid' : 'open'))
  const date = dates.format(period.date)

  const check = toggle.busy ? (
    <Spinner />
  ) : (
    <IconButton
      role="checkbox"
      aria-checked={!isOpen}
      testID={`toggle-${person.email}`}
      icon={isOpen ? 'ellipse-outline' : 'checkmark-circle'}
      color={isOpen ? 'primary' : TONES[tone].color}
      label={t('line.mark', { person: personName(person), date })}
      disabled={!online}
      onPress={toggle.onPress}
    />
  )

  return (
    <>
      <Row
        testID={`share-${person.email}`}
        leading={<Avatar name={personName(person)} outlined={person.state !== 'accepted'} />}
        title={name}
        subtitle={
          <Text variant="muted" className={TONES[tone].text}>
            {label}
          </Text>
        }
        value={money.format(line.shareMinor, period.currency)}
        action={<Box className="-mx-2 w-11 items-center">{mayChange && check}</Box>}
        onPress={mayChange ? () => setOpen(true) : undefined}
      />
      {open && (
        <ShareSheet
          title={`${date} · ${name}`}
          {...{ share, line, isOwner }}
          currency={period.currency}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}
