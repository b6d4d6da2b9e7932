import { isOverLimit, limitUses, type Budget } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { useSpending } from '@/entities/budget'
import { money } from '@/shared/lib/money'
import { Icon } from '@/shared/ui/icon'
import { Box } from '@/shared/ui/primitives'
import { ProgressBar } from '@/shared/ui/progress-bar'
import { Text } from '@/shared/ui/text'

export function BudgetStanding({ budget }: { budget: Budget }) {
  const { t } = useTranslation(['budget', 'bills'])
  const spending = useSpending(budget.currency)
  const { projectedMinor } = spending.byScope.total
  const exceeded = limitUses(budget, spending).filter(isOverLimit)
  const isOver = exceeded.some(({ scope }) => scope === 'total')
  const format = (minor: number) => money.format(minor, budget.currency)
  const uncounted = spending.uncounted.map((each) => money.format(each.amountMinor, each.currency))

  return (
    <>
      <Box className="flex-row items-center gap-2">
        <Box className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong">{t('bar.title')}</Text>
          <Text testID="budget-status" variant="label" className={isOver ? 'text-danger' : ''}>
            {t(isOver ? 'bar.over' : 'bar.left', {
              amount: format(Math.abs(budget.totalLimitMinor - projectedMinor)),
            })}
          </Text>
        </Box>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Box>
      <ProgressBar
        testID="budget-progress"
        label={t('bar.label')}
        value={projectedMinor}
        max={budget.totalLimitMinor}
        color={isOver ? 'danger' : 'primary'}
      />
      <Text variant="muted">
        {t('bar.used', {
          projected: format(projectedMinor),
          limit: format(budget.totalLimitMinor),
        })}
      </Text>
      {exceeded.map(({ scope, ...use }) =>
        scope === 'total' ? null : (
          <Text key={scope} variant="label" className="text-danger">
            {t('bar.categoryOver', {
              category: t(`bills:category.${scope}`),
              amount: format(use.projectedMinor - use.limitMinor),
            })}
          </Text>
        ),
      )}
      {uncounted.length > 0 && (
        <Text variant="muted">{t('bar.uncounted', { amounts: uncounted.join(' + ') })}</Text>
      )}
    </>
  )
}
