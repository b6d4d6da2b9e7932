import { Text } from '@/shared/ui/text'
import { TONES, type Tone } from '@/shared/ui/tones'

type Props = { text: string; tone?: Tone; details?: (string | false)[] }

/** A row's muted line. A tone lifts its first part. */
export function StatusLine({ text, tone, details = [] }: Props) {
  const rest = details.filter(Boolean).map((detail) => ` · ${detail}`)
  return (
    <Text variant="muted">
      {tone ? (
        <Text variant="label" className={TONES[tone].text}>
          {text}
        </Text>
      ) : (
        text
      )}
      {rest.join('')}
    </Text>
  )
}
