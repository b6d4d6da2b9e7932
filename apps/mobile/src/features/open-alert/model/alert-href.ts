import type { AlertSubject } from '@dueday/domain'

/** The route of the record that an alert is about. Every topic but the budget has one by id. */
export function alertHref({ topic, refId }: Pick<AlertSubject, 'topic' | 'refId'>): string {
  return topic === 'budget' ? '/budget' : `/${topic}/${refId}`
}
