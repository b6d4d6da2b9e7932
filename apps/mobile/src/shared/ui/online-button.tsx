import type { ComponentProps } from 'react'
import { useOnline } from '@/shared/api'
import { useAction } from '@/shared/lib/use-action'
import { Button } from '@/shared/ui/button'

type Props = Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> & { action: () => unknown }

/** A button for something that needs the server: disabled offline, and busy while it runs. */
export function OnlineButton({ action, disabled, ...props }: Props) {
  const online = useOnline()
  return <Button {...props} {...useAction(async () => action())} disabled={disabled || !online} />
}
